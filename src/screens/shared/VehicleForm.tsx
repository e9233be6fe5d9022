import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import {
  toFormText,
  vehicleFormSchema,
  type FormText,
  type InputProblem,
  type TypedDetails,
} from '../../report/typedInput';
import { useLocale } from '../../state/useLocale';
import { Choice } from '../../ui/Choice';
import { Field, type FieldProps } from '../../ui/Field';
import { Fold } from '../../ui/Fold';
import { Fill, Row, Stack } from '../../ui/layout';
import { unitSchema } from '../../vehicles/units';

export type Form = UseFormReturn<FormText, unknown, TypedDetails>;

/** With no saved details, it is the form for a scan that is about to start. */
export function useVehicleForm(saved?: TypedDetails & { scan: { startedAt: string } }): Form {
  return useForm<FormText, unknown, TypedDetails>({
    defaultValues: toFormText(saved),
    mode: 'onTouched',
    resolver: zodResolver(
      vehicleFormSchema(() => saved?.scan.startedAt ?? new Date().toISOString()),
    ),
  });
}

interface FormFieldProps extends Omit<FieldProps, 'label'> {
  form: Form;
  name: Exclude<keyof FormText, 'dashboardUnit'>;
}

function FormField({ form, name, onChangeText, ...props }: FormFieldProps): ReactElement {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const problem = fieldState.error?.message as InputProblem | undefined;
  return (
    <Field
      label={t(`app.form.${name}`)}
      {...props}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={problem && t(`report.invalid.${problem}`)}
    />
  );
}

export function DashboardFields({ form }: { form: Form }): ReactElement {
  const { t } = useLocale();
  const { field } = useController({ control: form.control, name: 'dashboardUnit' });
  return (
    <Row wraps top>
      <Fill basis={150}>
        <FormField
          form={form}
          name="dashboard"
          inputMode="numeric"
          hint={t('app.form.dashboardHint')}
        />
      </Fill>
      <Choice
        label={t('app.form.dashboardUnit')}
        options={unitSchema.options.map((value) => ({ value, label: t(`app.unit.${value}`) }))}
        value={field.value ?? 'km'}
        onChange={field.onChange}
      />
    </Row>
  );
}

interface Props {
  form: Form;
  /** Under the VIN field. */
  vinAction?: ReactNode;
  /** Above the dashboard field, whose need it explains. */
  expectation?: ReactNode;
}

export function VehicleForm({ form, vinAction, expectation }: Props): ReactElement {
  const { t } = useLocale();
  const inspection = useWatch({ control: form.control, name: ['inspectionKm', 'inspectionDate'] });
  // A forbidden letter is wrong at once; a short VIN is only unfinished.
  const checkVinEarly = (text: string): void => {
    if (/[ioqıİ]/i.test(text) || form.getFieldState('vin').invalid) void form.trigger('vin');
  };
  return (
    <Stack>
      <FormField form={form} name="plate" autoCapitalize="characters" />
      <FormField form={form} name="vin" autoCapitalize="characters" onChangeText={checkVinEarly} />
      {vinAction}
      <Row wraps top>
        <Fill basis={124}>
          <FormField form={form} name="make" autoCapitalize="words" />
        </Fill>
        <Fill basis={110}>
          <FormField form={form} name="model" autoCapitalize="words" />
        </Fill>
        <Fill basis={72}>
          <FormField form={form} name="year" inputMode="numeric" />
        </Fill>
      </Row>
      {expectation}
      <DashboardFields form={form} />
      <Fold title={t('app.form.inspection')} holdsOpen={inspection.some(Boolean)}>
        <Row wraps top>
          <Fill basis={130}>
            <FormField form={form} name="inspectionKm" inputMode="numeric" />
          </Fill>
          <Fill basis={130}>
            <FormField
              form={form}
              name="inspectionDate"
              inputMode="decimal"
              placeholder={t('app.form.datePattern')}
            />
          </Fill>
        </Row>
      </Fold>
    </Stack>
  );
}
