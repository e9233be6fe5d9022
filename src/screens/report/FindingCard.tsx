import type { ReactElement } from 'react';

import type { FindingText } from '../../report/view/findingTexts';
import { useLocale } from '../../state/useLocale';
import { Icon } from '../../ui/Icon';
import { MessageCircleQuestionMarkIcon } from '../../ui/icons';
import { Card, Row, Rule, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function FindingCard({ finding }: { finding: FindingText }): ReactElement {
  const { t } = useLocale();
  return (
    <Card>
      <Stack gap={4}>
        <Text heading={3}>{finding.sentence}</Text>
        {finding.evidence.map((line) => (
          <Text key={line} size="small" colour="muted">
            {line}
          </Text>
        ))}
      </Stack>
      <Stack gap={2}>
        <Text size="small" bold>
          {t('report.finding.reasons')}
        </Text>
        {finding.reasons.map((reason, index) => (
          <Row key={reason} gap={8} top>
            <Text size="small" colour="muted" tabular>{`${index + 1}.`}</Text>
            <Text size="small" fills>
              {reason}
            </Text>
          </Row>
        ))}
      </Stack>
      <Rule />
      <Stack gap={2}>
        <Row gap={6}>
          <Icon glyph={MessageCircleQuestionMarkIcon} colour="accent" size={18} />
          <Text size="small" bold colour="accent">
            {t('report.finding.ask')}
          </Text>
        </Row>
        <Text size="small">{finding.question}</Text>
      </Stack>
    </Card>
  );
}
