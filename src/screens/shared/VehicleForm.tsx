import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useLocale } from '../../state/useLocale';
import { Choice } from '../../ui/Choice';
import { Fold } from '../../ui/Fold';
import { Stack } from '../../ui/layout';
import { unitSchema } from '../../vehicles/units';
import { FormField, FormRow } from './FormRow';
import type { Form } from './useVehicleForm';

export function DashboardFields({ form }: { form: Form }): ReactElement {
  const { t } = useLocale();
  const { field } = useController({ control: form.control, name: 'dashboardUnit' });
  return (
    <FormRow form={form} names={['dashboard']} hint={t('app.form.dashboardHint')}>
      <FormField form={form} name="dashboard" basis={120} inputMode="numeric" />
      <Choice
        label={t('app.form.dashboardUnit')}
        options={unitSchema.options.map((value) => ({ value, label: t(`app.unit.${value}`) }))}
        value={field.value ?? 'km'}
        onChange={field.onChange}
      />
    </FormRow>
  );
}

interface Props {
  form: Form;
  /** What the car reported, on a saved report. */
  readVin?: string | null;
  /** Under the VIN field. */
  vinAction?: ReactNode;
  /** Above the dashboard field, whose need it explains. */
  expectation?: ReactNode;
}

export function VehicleForm({ form, readVin, vinAction, expectation }: Props): ReactElement {
  const { t } = useLocale();
  const inspection = useWatch({ control: form.control, name: ['inspectionKm', 'inspectionDate'] });
  // A forbidden letter is wrong at once; a short VIN is only unfinished.
  const checkVinEarly = (text: string): void => {
    if (/[ioqıİ]/i.test(text) || form.getFieldState('vin').invalid) void form.trigger('vin');
  };
  // Each half of the inspection may be the other's error.
  const recheckInspection = (): void => {
    if (form.formState.isSubmitted) void form.trigger(['inspectionKm', 'inspectionDate']);
  };
  return (
    <Stack>
      <FormRow form={form} names={['plate']}>
        <FormField form={form} name="plate" autoCapitalize="characters" />
      </FormRow>
      <FormRow
        form={form}
        names={['vin']}
        hint={readVin ? `${t('report.fact.readVin')}: ${readVin}` : undefined}
      >
        <FormField
          form={form}
          name="vin"
          autoCapitalize="characters"
          onChangeText={checkVinEarly}
        />
      </FormRow>
      {vinAction}
      <FormRow form={form} names={['make', 'model', 'year']}>
        <FormField form={form} name="make" basis={124} autoCapitalize="words" />
        <FormField form={form} name="model" basis={110} autoCapitalize="words" />
        <FormField form={form} name="year" basis={72} inputMode="numeric" />
      </FormRow>
      {expectation}
      <DashboardFields form={form} />
      <Fold title={t('app.form.inspection')} holdsOpen={inspection.some(Boolean)}>
        <FormRow form={form} names={['inspectionKm', 'inspectionDate']}>
          <FormField
            form={form}
            name="inspectionKm"
            basis={130}
            inputMode="numeric"
            onChangeText={recheckInspection}
          />
          <FormField
            form={form}
            name="inspectionDate"
            basis={130}
            inputMode="decimal"
            placeholder={t('app.form.datePattern')}
            onChangeText={recheckInspection}
          />
        </FormRow>
      </Fold>
    </Stack>
  );
}
