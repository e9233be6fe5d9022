import { z } from 'zod';

import type { TypedFigures } from '../assessment/assessment';
import type { en } from '../i18n/en';
import { isVin, VIN_LENGTH } from '../obd/vin';
import { fromKm, MAX_PLAUSIBLE_KM, toKm, unitSchema, type Unit } from '../vehicles/units';
import { localDay } from './fileName';
import { MAX_FIELD_LENGTH, type Vehicle } from './report';

// What people type, and the rules for it, shared by the app's forms and the terminal.

/** The key of the message to show. */
export type InputProblem = keyof (typeof en)['report']['invalid'];

const OLDEST_YEAR = 1950;

/** An optional field: blank gives null, and anything else must parse. */
function optional<T>(
  parse: (text: string) => T | { problem: InputProblem },
): z.ZodType<T | null, string> {
  return z.string().transform((raw, context) => {
    const text = raw
      .normalize('NFC')
      .replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ')
      .trim();
    const parsed = text === '' ? null : parse(text);
    if (typeof parsed !== 'object' || parsed === null || !('problem' in parsed))
      return parsed as T | null;
    context.addIssue({ code: 'custom', message: parsed.problem });
    return z.NEVER;
  });
}

const problem = (key: InputProblem): { problem: InputProblem } => ({ problem: key });
const withinLimit = (text: string): string | { problem: InputProblem } =>
  text.length > MAX_FIELD_LENGTH ? problem('tooLong') : text;

/** A Turkish keyboard gives İ and ı where plates and VINs have I. */
const latinUpper = (text: string): string => text.toUpperCase().replaceAll('İ', 'I');

export const textField = optional<string>(withinLimit);

/** A Turkish plate gets its usual spacing; any other is only put in capitals. */
export const plateField = optional<string>((text) => {
  const parts = /^(\d\d)([A-Z]{1,3})(\d{2,5})$/.exec(latinUpper(text).replace(/[ .-]/g, ''));
  const language = /[çğışÇĞİŞ]/.test(text) ? 'tr' : 'en';
  return parts ? parts.slice(1).join(' ') : withinLimit(text.toLocaleUpperCase(language));
});

export const vinField = optional<string>((text) => {
  const vin = latinUpper(text).replace(/[ -]/g, '');
  if (isVin(vin)) return vin;
  if (/[IOQ]/.test(vin)) return problem('vinLetters');
  return problem(vin.length === VIN_LENGTH ? 'vinCharacters' : 'vinLength');
});

export interface TypedMileage {
  figure: number;
  /** Only if it was typed after the figure. */
  unit: Unit | null;
}

function wholeFigure(number: string): string | null {
  // 120.000 and 1,200,000; a tenth may follow a mark of the other kind.
  const grouped = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]\d{1,2})?$/.exec(number);
  // After four digits a mark can only be a decimal one.
  const plain = /^(\d+)$|^(\d{4,})[.,]\d{1,2}$/.exec(number);
  return grouped?.[1]?.replace(/\D/g, '') ?? plain?.[1] ?? plain?.[2] ?? null;
}

export const mileageField = optional<TypedMileage>((text) => {
  const [, number, suffix] =
    /^(\d[\d., '’]*?) ?(km|kilometre|mi|mil|miles?)?\.?$/i.exec(text) ?? [];
  if (!number) return problem('mileage');
  const digits = wholeFigure(number);
  if (digits === null) return problem('mileageAmbiguous');
  const figure = Number(digits);
  if (figure < 1 || figure > MAX_PLAUSIBLE_KM) return problem('mileageRange');
  return { figure, unit: suffix ? (/^m/i.test(suffix) ? 'mi' : 'km') : null };
});

export const yearField = optional<number>((text) => {
  const isInRange = Number(text) >= OLDEST_YEAR && Number(text) <= new Date().getFullYear() + 1;
  return /^\d{4}$/.test(text) && isInRange ? Number(text) : problem('year');
});

/** Day first, as the label says, or ISO. */
export const dateField = optional<string>((text) => {
  const [, day = '', month = '', year] =
    /^(\d\d?)[.,/ -](\d\d?)[.,/ -](\d{4})$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text) ?? [];
  const iso = year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text;
  return z.iso.date().safeParse(iso).success && iso >= `${OLDEST_YEAR}` ? iso : problem('date');
});

const formFields = z.object({
  plate: plateField,
  vin: vinField,
  make: textField,
  model: textField,
  year: yearField,
  dashboard: mileageField,
  dashboardUnit: unitSchema.nullable(),
  inspectionKm: mileageField,
  inspectionDate: dateField,
});

export type FormText = z.input<typeof formFields>;

export interface TypedDetails {
  vehicle: Vehicle;
  typed: TypedFigures;
}

/** `scannedAt` gives the time of the scan, which an inspection cannot follow. */
export function vehicleFormSchema(scannedAt: () => string): z.ZodType<TypedDetails, FormText> {
  return formFields
    .superRefine(({ inspectionKm, inspectionDate }, context) => {
      const add = (field: keyof FormText, message: InputProblem): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (inspectionKm && !inspectionDate) add('inspectionDate', 'needsDate');
      if (inspectionDate && !inspectionKm) add('inspectionKm', 'needsKm');
      if (inspectionDate && inspectionDate > localDay(scannedAt()))
        add('inspectionDate', 'dateAfterScan');
      if (inspectionKm?.unit === 'mi' && inspectionKm.figure > fromKm(MAX_PLAUSIBLE_KM, 'mi')) {
        add('inspectionKm', 'mileageRange');
      }
    })
    .transform(
      ({
        plate,
        vin,
        make,
        model,
        year,
        dashboard,
        dashboardUnit,
        inspectionKm,
        inspectionDate,
      }) => ({
        vehicle: { plate, typedVin: vin, vinChoice: null, make, model, year },
        typed: {
          dashboard: dashboard?.figure ?? null,
          dashboardUnit: dashboard?.unit ?? dashboardUnit,
          dashboardConfirmed: false,
          inspection:
            inspectionKm && inspectionDate
              ? { km: toKm(inspectionKm.figure, inspectionKm.unit ?? 'km'), date: inspectionDate }
              : null,
        },
      }),
    );
}

export function toFormText(details?: TypedDetails): FormText {
  const { vehicle, typed } = details ?? {};
  return {
    plate: vehicle?.plate ?? '',
    vin: vehicle?.typedVin ?? '',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: `${vehicle?.year ?? ''}`,
    dashboard: `${typed?.dashboard ?? ''}`,
    dashboardUnit: typed?.dashboardUnit ?? null,
    inspectionKm: `${typed?.inspection?.km ?? ''}`,
    inspectionDate: typed?.inspection?.date.split('-').reverse().join('.') ?? '',
  };
}

/** The user's word that a figure is right holds only for that figure. */
export function keepConfirmation(
  before: TypedDetails,
  { vehicle, typed }: TypedDetails,
): TypedDetails {
  const isSameFigure = before.typed.dashboard === typed.dashboard;
  return {
    vehicle,
    typed: { ...typed, dashboardConfirmed: isSameFigure && before.typed.dashboardConfirmed },
  };
}
