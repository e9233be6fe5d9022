import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  useForm,
  useFormState,
  useWatch,
  type UseFormReturn,
} from 'react-hook-form';

import {
  toFormText,
  vehicleFormSchema,
  type FormText,
  type InputProblem,
  type TypedDetails,
} from '../../report/typedInput';
import { useLocale } from '../../state/useLocale';
import { Choice } from '../../ui/Choice';
import { ErrorText, Field, type FieldProps } from '../../ui/Field';
import { Fold } from '../../ui/Fold';
import { Fill, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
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

type FieldName = Exclude<keyof FormText, 'dashboardUnit'>;

interface FormFieldProps extends Omit<FieldProps, 'label'> {
  form: Form;
  name: FieldName;
  /** Its share of the row, at the usual text size. */
  basis?: number;
}

function FormField({
  form,
  name,
  basis = 280,
  onChangeText,
  ...props
}: FormFieldProps): ReactElement {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Fill basis={basis}>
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
        error={fieldState.error?.message}
        hidesError
      />
    </Fill>
  );
}

interface FormRowProps {
  form: Form;
  names: FieldName[];
  hint?: string;
  children: ReactNode;
}

/** Fields side by side, with their errors at full width right under them. */
function FormRow({ form, names, hint, children }: FormRowProps): ReactElement {
  const { t } = useLocale();
  const { errors } = useFormState({ control: form.control, name: names });
  const problems = [
    ...new Set(names.flatMap((name) => errors[name]?.message ?? [])),
  ] as InputProblem[];
  return (
    <Stack gap={4}>
      <Row wraps style={{ alignItems: 'flex-end' }}>
        {children}
      </Row>
      {problems.map((problem) => (
        <ErrorText key={problem}>{t(`report.invalid.${problem}`)}</ErrorText>
      ))}
      {hint && problems.length === 0 && (
        <Text size="caption" colour="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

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
