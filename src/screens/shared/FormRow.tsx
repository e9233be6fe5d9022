import type { ReactElement, ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';

import type { FormText, InputProblem } from '../../report/typedInput';
import { useLocale } from '../../state/useLocale';
import { ErrorText, Field, type FieldProps } from '../../ui/Field';
import { Fill, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { Form } from './useVehicleForm';

type FieldName = Exclude<keyof FormText, 'dashboardUnit'>;

interface FormFieldProps extends Omit<FieldProps, 'label'> {
  form: Form;
  name: FieldName;
  /** Its share of the row, at the usual text size. */
  basis?: number;
}

export function FormField({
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
export function FormRow({ form, names, hint, children }: FormRowProps): ReactElement {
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
