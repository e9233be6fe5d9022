import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  toFormText,
  vehicleFormSchema,
  type FormText,
  type TypedDetails,
} from '../../report/typedInput';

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
