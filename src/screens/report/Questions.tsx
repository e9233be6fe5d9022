import { useState, type ReactElement } from 'react';

import { dashboardOf, type TypedFigures } from '../../assessment/assessment';
import { vinsDiffer, type Report } from '../../report/report';
import type { TypedDetails } from '../../report/typedInput';
import type { ReportView } from '../../report/view/reportView';
import { changeReports } from '../../state/appStore';
import { useLocale } from '../../state/useLocale';
import { correctReport } from '../../storage/reports';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { CircleQuestionMarkIcon } from '../../ui/icons';
import { Notice } from '../../ui/Notice';
import { useTask } from '../../ui/useTask';
import { useVehicleForm } from '../shared/useVehicleForm';
import { DashboardFields } from '../shared/VehicleForm';
import { VinChoiceSheet } from '../shared/VinChoiceSheet';

function DashboardEntry({
  report,
  onAnswer,
}: {
  report: Report;
  onAnswer(typed: Partial<TypedFigures>): void;
}): ReactElement {
  const { t } = useLocale();
  const form = useVehicleForm(report);
  const submit = form.handleSubmit(({ typed: { dashboard, dashboardUnit } }) => {
    if (dashboard === null) form.setError('dashboard', { message: 'mileage' });
    else onAnswer({ dashboard, dashboardUnit });
  });
  return (
    <>
      <DashboardFields form={form} />
      <Button kind="primary" label={t('app.detail.compare')} onPress={() => void submit()} />
    </>
  );
}

/** What only the user can settle. Each answer scores the report again. */
export function Questions({
  report,
  view,
  onEdit,
}: {
  report: Report;
  view: ReportView;
  onEdit(): void;
}): ReactElement {
  const { t } = useLocale();
  const { id, vehicle, typed, scan, assessment } = report;
  const [putsOffVin, setPutsOffVin] = useState(false);
  const correct = useTask((details: TypedDetails) =>
    changeReports((db) => correctReport(db, id, details)),
  );
  const answer = (changes: Partial<TypedFigures>): void =>
    correct.run({ vehicle, typed: { ...typed, ...changes } });
  const failure = correct.error !== null && <ErrorText>{t('app.common.saveFailed')}</ErrorText>;
  const ask = (title: string, body: string | undefined, answers: ReactElement): ReactElement => (
    <Notice icon={CircleQuestionMarkIcon} title={title} body={body}>
      {answers}
      {failure}
    </Notice>
  );

  return (
    <>
      {assessment.question === 'miles' &&
        ask(
          t('app.detail.askMiles'),
          t('app.detail.askMilesBody'),
          <>
            <Button
              label={t('app.detail.showsMiles')}
              onPress={() => answer({ dashboardUnit: 'mi' })}
            />
            <Button
              label={t('app.detail.showsKm')}
              onPress={() => answer({ dashboardUnit: 'km' })}
            />
          </>,
        )}
      {assessment.question === 'check_typed' &&
        ask(
          t('app.detail.checkTyped'),
          view.notices.find(({ kind }) => kind === 'typed_differs')?.text,
          <>
            <Button label={t('app.detail.edit')} onPress={onEdit} />
            <Button
              label={t('app.detail.typedIsRight')}
              onPress={() => answer({ dashboardConfirmed: true })}
            />
          </>,
        )}
      {!assessment.question &&
        !dashboardOf(assessment.readings) &&
        ask(
          t('app.detail.askDashboard'),
          t('app.detail.askDashboardBody'),
          <DashboardEntry report={report} onAnswer={answer} />,
        )}
      {vinsDiffer(report) &&
        vehicle.vinChoice === null &&
        !putsOffVin &&
        scan.vin &&
        vehicle.typedVin && (
          <VinChoiceSheet
            vins={{ read: scan.vin, typed: vehicle.typedVin }}
            hasFailed={correct.error !== null}
            onChoose={(vinChoice) => correct.run({ vehicle: { ...vehicle, vinChoice }, typed })}
            onClose={() => setPutsOffVin(true)}
          />
        )}
    </>
  );
}
