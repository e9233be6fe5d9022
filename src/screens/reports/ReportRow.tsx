import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { badgeOf, carName, modelLine, shortMarks, type ReportSummary } from '../../report/summary';
import { useLocale } from '../../state/useLocale';
import { Badge, Tag } from '../../ui/Badge';
import { Dial } from '../../ui/Dial';
import { Fill, Row } from '../../ui/layout';
import { SwipeRow } from '../../ui/SwipeRow';
import { Text } from '../../ui/Text';
import { GUTTER, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export const ROW_HEIGHT = 92;

interface Props {
  summary: ReportSummary;
  width: number;
  onOpen(summary: ReportSummary): void;
  onDelete(summary: ReportSummary): void;
}

export const ReportRow = memo(function ReportRow({
  summary,
  width,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const palette = usePalette();
  const { score, startedAt } = summary;
  const badge = badgeOf(summary, locale);
  const car = carName(summary, locale);
  const model = modelLine(summary);
  const deleteLabel = t('app.list.deleteRow', { car });
  return (
    <SwipeRow
      itemId={summary.id}
      width={width}
      deleteLabel={deleteLabel}
      onDelete={() => onDelete(summary)}
    >
      <Touchable
        onPress={() => onOpen(summary)}
        onLongPress={() => onDelete(summary)}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={() => onDelete(summary)}
        style={[styles.row, { borderColor: palette.rule }]}
      >
        <Dial size={52} share={score === null ? null : score / 100} colour={badge.tone}>
          <Text bold tabular allowFontScaling={false}>
            {score ?? '–'}
          </Text>
        </Dial>
        <Fill gap={1}>
          <Text bold>{car}</Text>
          <Text size="caption" colour="muted">
            {[model !== car && model, locale.dateTime(startedAt)].filter(Boolean).join(' · ')}
          </Text>
          <Row gap={8} wraps>
            <Badge badge={badge} />
            {shortMarks(summary, locale).map((mark) => (
              <Tag key={mark} label={mark} />
            ))}
          </Row>
        </Fill>
      </Touchable>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginHorizontal: GUTTER,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
});
