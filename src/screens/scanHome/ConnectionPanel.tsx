import type { ReactElement } from 'react';

import { formatDistance } from '../../report/view/wording';
import { useConnectionStore } from '../../state/connectionStore';
import { useLocale } from '../../state/useLocale';
import { Tag } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Dial } from '../../ui/Dial';
import { Icon } from '../../ui/Icon';
import { BluetoothIcon, BluetoothSearchingIcon, PlugIcon } from '../../ui/icons';
import { Fill, Panel, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

const LOOKS = {
  disconnected: { share: null, icon: PlugIcon },
  searching: { share: 0.4, icon: BluetoothSearchingIcon },
  connected: { share: 1, icon: BluetoothIcon },
} as const;

export function ConnectionPanel({ onPair }: { onPair(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { connection, isSearching, isBusy } = useConnectionStore();
  const state = connection ? 'connected' : isSearching ? 'searching' : 'disconnected';
  const { share, icon } = LOOKS[state];
  const dashboardKm = connection?.demo?.dashboardKm;
  return (
    <Panel>
      <Row gap={16} wraps>
        <Dial size={84} share={share}>
          <Icon glyph={icon} colour={share ? 'accent' : 'muted'} size={28} />
        </Dial>
        <Fill basis={130} gap={2}>
          <Text size="title" heading={2} aria-live={connection ? 'polite' : 'off'}>
            {t(`app.connection.${state}`)}
          </Text>
          <Text size="small" colour="muted">
            {connection
              ? [connection.device.name, connection.adapter.firmware].filter(Boolean).join(' · ')
              : t('app.connection.hint')}
          </Text>
        </Fill>
      </Row>
      {connection?.demo && (
        <Row gap={8} wraps>
          <Tag label={t('report.demo')} />
          {dashboardKm !== undefined && (
            <Text size="small">
              {t('app.connection.demoDashboard', {
                distance: formatDistance(dashboardKm, locale, 'km'),
              })}
            </Text>
          )}
        </Row>
      )}
      <Button
        kind={connection ? 'secondary' : 'primary'}
        label={t(connection ? 'app.connection.change' : 'app.connection.connect')}
        disabled={isBusy}
        onPress={onPair}
      />
    </Panel>
  );
}
