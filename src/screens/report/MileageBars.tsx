import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../report/summary';
import type { MileageRow, MileageTable } from '../../report/view/mileageRows';
import { useLocale } from '../../state/useLocale';
import { Fill, Row, Section, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, usePalette } from '../../ui/theme';

interface Props {
  table: MileageTable;
  tone: Tone;
}

function BarRow({ row, table, tone }: Props & { row: MileageRow }): ReactElement {
  const palette = usePalette();
  const { label, figure, note, bar, isDashboard } = row;
  const ground = isDashboard ? palette.accentWash : palette.ground;
  const fill = palette[bar?.standsOut ? tone : isDashboard ? 'accent' : 'bar'];
  return (
    <Stack
      role="listitem"
      accessible
      gap={bar ? 5 : 0}
      style={[styles.row, { backgroundColor: ground }]}
    >
      <Row spread wraps gap={4}>
        <Text bold={isDashboard || bar?.standsOut}>{label}</Text>
        <Text bold={bar !== null} tabular colour={bar ? 'text' : 'muted'}>
          {figure}
        </Text>
      </Row>
      {bar && (
        <View style={[styles.track, { backgroundColor: palette.rule }]}>
          <View style={[styles.bar, { width: `${bar.share * 100}%`, backgroundColor: fill }]} />
          {table.dashboardShare !== null && (
            <View
              style={[
                styles.line,
                {
                  left: `${table.dashboardShare * 100}%`,
                  backgroundColor: palette.text,
                  borderColor: ground,
                },
              ]}
            />
          )}
        </View>
      )}
      {Boolean(note ?? bar?.differenceInWords) && (
        <Row top wraps gap={8}>
          <Fill basis={note ? 200 : 0}>
            {note && (
              <Text size="caption" colour="muted">
                {note}
              </Text>
            )}
          </Fill>
          {bar && (
            <Text size="caption" colour="muted">
              {bar.differenceInWords}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}

export function MileageBars({ table, tone }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <Section title={t('report.section.mileage')}>
      <View role="list" style={styles.list}>
        {table.rows.map((row) => (
          <BarRow key={row.key} row={row} table={table} tone={tone} />
        ))}
      </View>
      {table.dashboardShare !== null && (
        <Text size="caption" colour="muted">
          {t('report.row.dashboardLine')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -12 },
  row: { paddingHorizontal: 12, paddingVertical: 9, borderRadius: RADIUS.field },
  track: { height: 8, borderRadius: 4, marginBottom: 2 },
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
  line: {
    position: 'absolute',
    top: -4,
    width: 6,
    height: 16,
    marginLeft: -4,
    borderLeftWidth: 2,
    borderRightWidth: 2,
  },
});
