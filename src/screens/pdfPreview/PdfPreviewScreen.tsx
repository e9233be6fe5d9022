import { fromByteArray } from 'base64-js';
import {
  lazy,
  Suspense,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';

import { pdfFile } from '../../state/exports';
import { useLocale } from '../../state/useLocale';
import { printFile } from '../../storage/files';
import { Button, Spinner } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { PrinterIcon, Share2Icon } from '../../ui/icons';
import { Fill, Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { useTask } from '../../ui/useTask';
import type { ScreenProps } from '../routes';
import { useShare } from '../shared/useShare';

const PdfPages = lazy(() => import('./PdfPages'));

export function PdfPreviewScreen({ navigation, route }: ScreenProps<'PdfPreview'>): ReactElement {
  const { id } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { ground } = usePalette();
  const [base64, setBase64] = useState<string | null>(null);
  const [hasFailedToDraw, setHasFailedToDraw] = useState(false);
  const onFailed = useCallback(async () => setHasFailedToDraw(true), []);

  const share = useShare(async () => {
    const file = await pdfFile(id, locale);
    setBase64((shown) => shown ?? fromByteArray(file.content));
    return file;
  });
  const print = useTask(async () => printFile?.(await pdfFile(id, locale)));
  // Export means both: the preview, and the share sheet over it.
  const exportOnce = useEffectEvent(share.run);
  useEffect(() => exportOnce(), []);

  const hasFailed = share.error !== null || print.error !== null || hasFailedToDraw;
  const waiting = (
    <Stack style={styles.waiting}>
      {!hasFailed && <Spinner />}
      {!hasFailed && <Text colour="muted">{t('app.common.loading')}</Text>}
    </Stack>
  );
  const footer = (
    <>
      {hasFailed && <ErrorText>{t('app.pdf.failed')}</ErrorText>}
      <Row gap={8} wraps>
        <Fill basis={150}>
          <Button
            kind="primary"
            icon={Share2Icon}
            label={t('app.common.share')}
            busy={share.isBusy}
            onPress={share.run}
          />
        </Fill>
        {printFile && (
          <Button
            icon={PrinterIcon}
            label={t('app.pdf.print')}
            busy={print.isBusy}
            onPress={print.run}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen isFixed title={t('app.pdf.title')} onBack={navigation.goBack} footer={footer}>
      <Suspense fallback={waiting}>
        {base64 === null ? (
          waiting
        ) : (
          <PdfPages
            base64={base64}
            label={t('app.pdf.page')}
            background={ground}
            onFailed={onFailed}
            dom={{ style: { flex: 1, backgroundColor: ground } }}
          />
        )}
      </Suspense>
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
