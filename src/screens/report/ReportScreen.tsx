import { useMemo, type ReactElement } from 'react';

import { viewOf } from '../../report/view/reportView';
import { useProfile } from '../../state/appStore';
import { pdfFile } from '../../state/exports';
import { useLocale } from '../../state/useLocale';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { FileTextIcon, Share2Icon } from '../../ui/icons';
import { Fill, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { useReport } from '../shared/useReport';
import { useShare } from '../shared/useShare';
import { ReportBody } from './ReportBody';
import { usePdfPrefetch } from './usePdfPrefetch';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { id } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { unit } = useProfile();
  const report = useReport(id);
  const view = useMemo(
    () => (typeof report === 'string' ? null : viewOf(report, locale, unit)),
    [report, locale, unit],
  );
  const share = useShare(() => pdfFile(id, locale));
  usePdfPrefetch();

  const footer = (
    <>
      {share.error !== null && <ErrorText>{t('app.pdf.failed')}</ErrorText>}
      <Row gap={8} wraps>
        <Fill basis={150}>
          <Button
            kind="primary"
            icon={FileTextIcon}
            label={t('app.detail.exportPdf')}
            onPress={() => navigation.navigate('PdfPreview', { id })}
          />
        </Fill>
        <Button
          icon={Share2Icon}
          label={t('app.common.share')}
          busy={share.isBusy}
          onPress={share.run}
        />
      </Row>
    </>
  );
  return (
    <Screen
      title={(typeof report !== 'string' && report.vehicle.plate) || t('app.detail.title')}
      onBack={navigation.goBack}
      footer={view && footer}
    >
      {report === 'failed' && <Notice isProblem body={t('app.detail.missing')} />}
      {typeof report !== 'string' && view && (
        <ReportBody
          report={report}
          view={view}
          onEdit={() => navigation.navigate('EditReport', { id })}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
