import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportView } from '../../report/view/reportView';
import { useLocale } from '../../state/useLocale';
import { Badge, Tag } from '../../ui/Badge';
import { Dial } from '../../ui/Dial';
import { Panel, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function VerdictPanel({ view }: { view: ReportView }): ReactElement {
  const { t } = useLocale();
  const { score, badge } = view;
  return (
    <Panel>
      <Row spread wraps gap={8}>
        <Text size="small" bold>
          {view.modelLine}
        </Text>
        <Text size="small" colour="muted">
          {view.date}
        </Text>
      </Row>
      <Dial
        size={168}
        share={score === null ? null : score / 100}
        colour={badge.tone}
        accessible
        role="img"
        aria-label={`${t('report.score')}: ${score ?? '–'}`}
      >
        <Text size="figure" bold tabular allowFontScaling={false}>
          {score ?? '–'}
        </Text>
        <Text size="caption" colour="muted" allowFontScaling={false}>
          {t('app.detail.outOf')}
        </Text>
      </Dial>
      <Stack gap={8} style={styles.words}>
        <Badge badge={badge} large />
        <Text size="title" bold centred>
          {view.headline}
        </Text>
        <Text size="small" colour="muted" centred>
          {view.compared}
        </Text>
        {view.caveat && (
          <Text size="caption" colour="muted" centred>
            {view.caveat}
          </Text>
        )}
        {view.marks.map((mark) => (
          <Tag key={mark} label={mark} />
        ))}
      </Stack>
    </Panel>
  );
}

// The dial is open at its foot, and the badge moves up into the gap.
const styles = StyleSheet.create({ words: { alignItems: 'center', marginTop: -20 } });
