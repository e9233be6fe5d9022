import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline/promises';

import { localeFor, type Locale } from '../i18n/locale';
import { Adapter } from '../obd/adapter';
import { AdapterFault } from '../obd/atCommands';
import { LinkError } from '../obd/transport';
import { scoreReport, type Report } from '../report/report';
import { maskedLog } from '../report/maskedLog';
import type { TypedDetails } from '../report/typedInput';
import { viewOf } from '../report/view/reportView';
import { runScan, type ScanOutcome } from '../scan/runScan';
import { writeScanLog } from '../scan/scanLog';
import { ReplayAdapter } from '../simulator/replay';
import { VirtualClock } from '../simulator/virtualClock';
import { CliError } from './cliError';
import { checkOutputs, writeOutput } from './files';
import { HistoryFile } from './history';
import { reportJson } from './json';
import { businessName, typedDetails, type ScanFlags } from './options';
import { progressPrinter } from './progress';
import { openSource, type Source } from './source';
import { reportText } from './text';

const CONNECT_TIMEOUT_MS = 5_000;

async function scanOver(
  source: Source,
  { vehicle, typed }: TypedDetails,
  locale: Locale,
): Promise<ScanOutcome> {
  const adapter = new Adapter(source.transport, source);
  const controller = new AbortController();
  const cancel = (): void => controller.abort();
  try {
    await adapter.open(CONNECT_TIMEOUT_MS);
    process.once('SIGINT', cancel);
    return await runScan(adapter, {
      typed,
      typedVin: vehicle.typedVin,
      typedMake: vehicle.make ?? source.make,
      demoFamily: source.demoFamily,
      signal: controller.signal,
      onEvent: progressPrinter(locale, typed.dashboard !== null),
    });
  } catch (error) {
    if (!(error instanceof LinkError || error instanceof AdapterFault)) throw error;
    return { kind: 'failed', error: 'adapter_unreachable', log: [] };
  } finally {
    process.off('SIGINT', cancel);
    await adapter.close();
  }
}

/** With nobody at the terminal to ask, the figure on the command line stands. */
async function checkTypedFigure(report: Report, flags: ScanFlags, locale: Locale): Promise<Report> {
  if (report.assessment.question !== 'check_typed') return report;
  if (process.stdin.isTTY && !flags.json) {
    const notice = viewOf(report, locale, flags.unit).notices.find(
      ({ kind }) => kind === 'typed_differs',
    );
    const prompt = createInterface({ input: process.stdin, output: process.stderr });
    const answer = await prompt.question(`${notice?.text} ${locale.t('terminal.confirmTyped')}`);
    prompt.close();
    if (!/^[ye]/i.test(answer.trim())) return report;
  }
  return scoreReport(
    { ...report, typed: { ...report.typed, dashboardConfirmed: true } },
    report.earlierScans,
  );
}

export async function runScanCommand(flags: ScanFlags): Promise<void> {
  const locale = localeFor(flags.lang);
  const { t } = locale;
  const details = typedDetails(flags, locale);
  const letterhead = {
    businessName: businessName(flags, locale),
    displayName: null,
    phone: null,
    logo: null,
  };
  const source = openSource(flags, locale);
  const named = (...files: (string | undefined)[]): string[] =>
    files.filter((file) => file !== undefined);
  checkOutputs(
    named(flags.record, flags.shareLog, flags.pdf, flags.history),
    named(flags.replay),
    locale,
  );
  const history = flags.history === undefined ? null : new HistoryFile(flags.history, locale);

  const scanning = scanOver(source, details, locale);
  const outcome = await (source.clock instanceof VirtualClock
    ? source.clock.run(scanning)
    : scanning);
  if (outcome.kind === 'cancelled') throw new CliError('cancelled', t('terminal.cancelled'));
  if (flags.record !== undefined && outcome.log.length > 0) {
    const header =
      outcome.kind === 'finished' ? outcome.record : { make: null, family: null, firmware: null };
    writeOutput(flags.record, writeScanLog(header, source.isDemo, outcome.log), locale);
  }
  if (outcome.kind === 'failed') {
    const { error } = outcome;
    throw new CliError(
      error,
      `${t(`report.error.${error}.title`)}. ${t(`report.error.${error}.body`)}`,
    );
  }
  if (source.transport instanceof ReplayAdapter && source.transport.unrecorded.size > 0) {
    console.error(
      t('terminal.unrecorded', { requests: [...source.transport.unrecorded].join(', ') }),
    );
  }

  const { name, isDemo, isRestored } = source;
  const unscored = {
    id: randomUUID(),
    isDemo,
    isRestored,
    device: { id: name, name },
    ...details,
    scan: outcome.record,
    notes: '',
  };
  const report = await checkTypedFigure(
    scoreReport(unscored, history?.scansBefore(unscored) ?? []),
    flags,
    locale,
  );
  const view = viewOf(report, locale, flags.unit);
  // A log carries no date, so it cannot take a place in the history.
  if (!isRestored) history?.add(report);
  if (flags.shareLog !== undefined) {
    writeOutput(
      flags.shareLog,
      writeScanLog(report.scan, isDemo, maskedLog(report, outcome.log)),
      locale,
    );
  }
  if (flags.pdf !== undefined) {
    const { makePdf } = await import('../report/pdf/makePdf');
    writeOutput(flags.pdf, await makePdf(view, letterhead, locale), locale);
  }
  if (!flags.json) console.error();
  console.log(
    flags.json
      ? JSON.stringify(reportJson(report, view, flags.lang), null, 2)
      : reportText(report, view, locale),
  );
}
