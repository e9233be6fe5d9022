import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import type { Report } from '../../report/report';
import { keepConfirmation, type TypedDetails } from '../../report/typedInput';
import { changeReports } from '../../state/appStore';
import { useLocale } from '../../state/useLocale';
import { correctReport } from '../../storage/reports';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { toastDone } from '../../ui/toast';
import { useTask } from '../../ui/useTask';
import type { ScreenProps } from '../routes';
import { useReport } from '../shared/useReport';
import { useVehicleForm } from '../shared/useVehicleForm';
import { VehicleForm } from '../shared/VehicleForm';
import { VinChoiceSheet } from '../shared/VinChoiceSheet';

function EditForm({ report }: { report: Report }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const form = useVehicleForm(report);
  const [isSaved, setIsSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const [undecided, setUndecided] = useState<TypedDetails | null>(null);
  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const save = useTask(async (details: TypedDetails) => {
    setUndecided(null);
    await changeReports((database) => correctReport(database, report.id, details));
    toastDone(t('app.detail.updated'));
    setIsSaved(true);
  });
  // Asked on every save, since this is also where an earlier choice is changed.
  const readVin = report.scan.vin;
  const submit = form.handleSubmit((typed) => {
    const details = keepConfirmation(report, typed);
    const { typedVin } = details.vehicle;
    if (readVin && typedVin && typedVin !== readVin) setUndecided(details);
    else save.run(details);
  });

  const footer = (
    <>
      {save.error !== null && <ErrorText>{t('app.common.saveFailed')}</ErrorText>}
      <Button
        kind="primary"
        label={t('app.common.save')}
        busy={save.isBusy}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <Screen title={t('app.detail.edit')} onBack={navigation.goBack} footer={footer}>
      <Text size="small" colour="muted">
        {t('app.detail.editHint')}
      </Text>
      <VehicleForm form={form} readVin={readVin} />
      {undecided?.vehicle.typedVin && readVin && (
        <VinChoiceSheet
          vins={{ read: readVin, typed: undecided.vehicle.typedVin }}
          onChoose={(vinChoice) =>
            save.run({ ...undecided, vehicle: { ...undecided.vehicle, vinChoice } })
          }
          onClose={() => setUndecided(null)}
        />
      )}
      {leaving && (
        <Sheet title={t('app.detail.leaveTitle')} onClose={() => setLeaving(null)}>
          <Button
            kind="danger"
            label={t('app.common.discard')}
            onPress={() => navigation.dispatch(leaving)}
          />
          <Button label={t('app.detail.keepEditing')} onPress={() => setLeaving(null)} />
        </Sheet>
      )}
    </Screen>
  );
}

export function EditReportScreen({ navigation, route }: ScreenProps<'EditReport'>): ReactElement {
  const { t } = useLocale();
  const report = useReport(route.params.id);
  if (typeof report !== 'string') return <EditForm report={report} />;
  return (
    <Screen title={t('app.detail.edit')} onBack={navigation.goBack}>
      {report === 'failed' && <Notice isProblem body={t('app.detail.missing')} />}
    </Screen>
  );
}
