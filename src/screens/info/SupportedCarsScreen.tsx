import { useState, type ReactElement } from 'react';

import { useLocale } from '../../state/useLocale';
import { Field } from '../../ui/Field';
import { Fold } from '../../ui/Fold';
import { SearchIcon } from '../../ui/icons';
import { Card, Fill, Row, Rule, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { coverageOf } from '../../vehicles/coverage';
import { foldText } from '../../vehicles/foldText';
import { families } from '../../vehicles/profiles';
import { EVIDENCE_LEVELS, type Family } from '../../vehicles/profileSchema';
import type { ScreenProps } from '../routes';

function FamilyCard({ family }: { family: Family }): ReactElement {
  const { t } = useLocale();
  const { modules, dashboard } = coverageOf([family]);
  const isShared = (name: string): boolean =>
    families.some((other) => other !== family && other.makes.some((make) => make.name === name));
  // Opel and Jeep belong to two families, so each says which of its cars it means.
  const names = family.makes.map(({ name, bus, vinPrefixes }) =>
    isShared(name)
      ? `${name} (${bus ? `CAN ${bus.slice(3)} bit` : vinPrefixes.map((prefix) => `${prefix}…`).join(' ')})`
      : name,
  );
  const codesOnly = modules
    .filter(({ rows }) => rows.length === 0)
    .map(({ role }) => t(`report.module.${role}`));
  const withRows = modules.filter(({ rows }) => rows.length > 0);
  return (
    <Card gap={8}>
      <Text heading={2}>{names.join(', ')}</Text>
      <Text size="small" colour={dashboard === 'read' ? 'muted' : 'accent'}>
        {t(`coverage.dashboard.${dashboard}`)}
      </Text>
      <Rule />
      {withRows.map(({ role, isUsual, rows }) => (
        <Row key={role} wraps top gap={8} accessible>
          <Fill basis={90}>
            <Text size="small" bold>
              {t(`report.module.${role}`)}
            </Text>
            {!isUsual && (
              <Text size="caption" colour="muted">
                {t('coverage.onlySome')}
              </Text>
            )}
          </Fill>
          <Fill basis={145}>
            {[...new Set(rows.map(({ evidence }) => evidence))].map((evidence) => (
              <Text key={evidence} size="small" colour="muted">
                {t(`report.evidence.${evidence}`)}
              </Text>
            ))}
          </Fill>
        </Row>
      ))}
      {withRows.length === 0 && <Text size="small">{t('coverage.none')}</Text>}
      {codesOnly.length > 0 && (
        <Text
          size="caption"
          colour="muted"
        >{`${t('coverage.codesOnly')}: ${codesOnly.join(', ')}`}</Text>
      )}
    </Card>
  );
}

export function SupportedCarsScreen({ navigation }: ScreenProps<'SupportedCars'>): ReactElement {
  const { t } = useLocale();
  const [search, setSearch] = useState('');
  const shown = families.filter(({ makes }) =>
    makes.some(({ name, aliases }) =>
      [name, ...aliases].some((each) => foldText(each).includes(foldText(search))),
    ),
  );
  return (
    <Screen title={t('coverage.title')} onBack={navigation.goBack}>
      <Stack>
        <Text
          size="small"
          colour="muted"
        >{`${t('coverage.intro')} ${t('coverage.standard')}`}</Text>
        <Field
          label={t('coverage.search')}
          placeholder={t('coverage.search')}
          hidesLabel
          icon={SearchIcon}
          value={search}
          onChangeText={setSearch}
        />
        <Fold title={t('coverage.legendTitle')}>
          {EVIDENCE_LEVELS.map((level) => (
            <Text key={level} size="small" colour="muted">
              <Text size="small" bold>{`${t(`report.evidence.${level}`)}: `}</Text>
              {t(`coverage.legend.${level}`)}
            </Text>
          ))}
        </Fold>
        {shown.map((family) => (
          <FamilyCard key={family.key} family={family} />
        ))}
        {shown.length === 0 && <Notice body={t('coverage.noMatch')} />}
      </Stack>
    </Screen>
  );
}
