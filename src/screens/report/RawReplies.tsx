import type { ReactElement } from 'react';

import type { Appendix } from '../../report/view/appendix';
import { logFile } from '../../state/exports';
import { useLocale } from '../../state/useLocale';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { Fold } from '../../ui/Fold';
import { Share2Icon } from '../../ui/icons';
import { Card, Rule, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useShare } from '../shared/useShare';
import { FactList } from './FactList';

export function RawReplies({
  id,
  appendix: { facts, replies },
}: {
  id: string;
  appendix: Appendix;
}): ReactElement {
  const { t } = useLocale();
  const shareLog = useShare(() => logFile(id));
  return (
    <Stack gap={8}>
      <Fold title={t('app.detail.raw')}>
        <Card>
          <FactList facts={facts} />
          {replies.map(({ module, request, reply, value, source }, index) => (
            <Stack key={index} gap={2}>
              <Rule />
              <Text size="small" bold style={{ marginTop: 8 }}>{`${module} · ${request}`}</Text>
              <Text size="small">{value}</Text>
              <Text size="caption" tabular selectable>
                {reply}
              </Text>
              <Text size="caption" colour="muted">
                {source}
              </Text>
            </Stack>
          ))}
        </Card>
      </Fold>
      <Button
        icon={Share2Icon}
        label={t('app.detail.shareLog')}
        busy={shareLog.isBusy}
        onPress={shareLog.run}
      />
      {shareLog.error !== null && <ErrorText>{t('app.common.actionFailed')}</ErrorText>}
      <Text size="caption" colour="muted">
        {t('app.detail.logHint')}
      </Text>
    </Stack>
  );
}
