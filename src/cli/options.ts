import { Command, Option } from 'commander';

import { LANGUAGES, languageOf, localeFor, type Language, type Locale } from '../i18n/locale';
import {
  textField,
  toFormText,
  vehicleFormSchema,
  type InputProblem,
  type TypedDetails,
} from '../report/typedInput';
import { DEMO_NAMES } from '../simulator/demoCars';
import type { Unit } from '../vehicles/units';
import { CliError } from './cliError';

export interface ScanFlags {
  tcp?: string;
  demo?: string;
  replay?: string;
  make?: string;
  plate?: string;
  vin?: string;
  dashboard?: string;
  dashboardUnit?: Unit;
  inspectionKm?: string;
  inspectionDate?: string;
  history?: string;
  record?: string;
  shareLog?: string;
  pdf?: string;
  business?: string;
  unit: Unit;
  lang: Language;
  json?: boolean;
}

const UNITS = ['km', 'mi'];

export function scanCommand(): Command {
  const { t } = localeFor('en');
  const demos = DEMO_NAMES.map((name) => `  ${name.padEnd(17)}${t(`demo.${name}`)}`).join('\n');
  return new Command('scan')
    .description('Read the mileage of each control module, compare them and print a report.')
    .usage('(--tcp HOST:PORT | --demo NAME | --replay FILE) [options]')
    .option('--tcp <HOST:PORT>', 'scan through a Wi-Fi adapter')
    .option('--demo <NAME>', 'scan a simulated car (listed below)')
    .option('--replay <FILE>', 'run a scan log or a JSON script again')
    .option('--make <MAKE>', 'the make, for a car that gives no VIN that we know')
    .option('--plate <PLATE>', 'the plate, for the report')
    .option('--vin <VIN>', 'the VIN, for a car that gives none')
    .option('--dashboard <KM>', 'the exact figure that the dashboard shows')
    .addOption(new Option('--dashboard-unit <UNIT>', 'what the dashboard counts in').choices(UNITS))
    .option('--inspection-km <KM>', 'the km at the last inspection')
    .option('--inspection-date <DATE>', 'its date, as day.month.year or 2026-05-24')
    .option('--history <FILE>', 'hold the car against the scans in this file, and add this one')
    .option('--record <FILE>', 'save the dialogue with the adapter, VIN included')
    .option('--share-log <FILE>', "save the dialogue with each VIN's serial masked")
    .option('--pdf <FILE>', 'save the report as a PDF')
    .option('--business <NAME>', 'the business name on the PDF')
    .addOption(new Option('--unit <UNIT>', 'show distances in').choices(UNITS).default('km'))
    .addOption(
      new Option('--lang <LANG>', 'the language of the report')
        .choices(LANGUAGES)
        .default(languageOf(Intl.DateTimeFormat().resolvedOptions().locale), "the system's"),
    )
    .option('--json', 'print one JSON object in place of the table')
    .addHelpText('after', `\nDemo cars:\n${demos}`);
}

function refuse(field: PropertyKey | undefined, problem: string | undefined, { t }: Locale): never {
  const flag = String(field).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  throw new CliError(
    'bad_arguments',
    `--${flag}: ${t(`report.invalid.${problem as InputProblem}`)}`,
  );
}

export function typedDetails(flags: ScanFlags, locale: Locale): TypedDetails {
  const { data, error } = vehicleFormSchema(() => new Date().toISOString()).safeParse({
    ...toFormText(),
    ...flags,
  });
  return data ?? refuse(error.issues[0]?.path[0], error.issues[0]?.message, locale);
}

export function businessName({ business = '' }: ScanFlags, locale: Locale): string | null {
  const { data, error } = textField.safeParse(business);
  return error ? refuse('business', error.issues[0]?.message, locale) : data;
}
