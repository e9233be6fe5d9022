import type { Locale } from '../i18n/locale';
import { writeCsv } from '../report/csv';
import { localDay, logFileName, pdfFileName } from '../report/fileName';
import { summarize } from '../report/summary';
import { viewOf } from '../report/view/reportView';
import { writeScanLog } from '../scan/scanLog';
import { writeBackup } from '../storage/backup';
import type { OutgoingFile } from '../storage/fileTypes';
import { loadProfile } from '../storage/profile';
import { listReports, type ListFilter } from '../storage/reportList';
import { loadLog, loadReport } from '../storage/reports';
import { database } from './appStore';

// Each file is made from what the database holds at that moment, behind any write in the queue.

const today = (): string => localDay(new Date().toISOString());

export async function pdfFile(
  id: string,
  locale: Locale,
): Promise<OutgoingFile & { content: Uint8Array }> {
  const [{ makePdf }, report, { profile }] = await Promise.all([
    import('../report/pdf/makePdf'),
    loadReport(database(), id),
    loadProfile(database()),
  ]);
  const content = await makePdf(viewOf(report, locale, profile.unit), profile, locale);
  return { name: pdfFileName(summarize(report), locale), mimeType: 'application/pdf', content };
}

export async function logFile(id: string): Promise<OutgoingFile> {
  const report = await loadReport(database(), id);
  const content = writeScanLog(report.scan, report.isDemo, await loadLog(database(), id));
  return { name: logFileName(summarize(report)), mimeType: 'application/json', content };
}

export async function csvFile(filter: ListFilter, locale: Locale): Promise<OutgoingFile> {
  const { profile } = await loadProfile(database());
  const rows = await listReports(database(), filter, 0, Number.MAX_SAFE_INTEGER);
  const name = `${locale.t('report.csv.fileName')}_${today()}.csv`;
  return { name, mimeType: 'text/csv', content: writeCsv(rows, locale, profile.unit) };
}

export async function backupFile({ t }: Locale): Promise<OutgoingFile> {
  const name = `${t('app.profile.backupFileName')}_${today()}.jsonl.gz`;
  return { name, mimeType: 'application/gzip', content: await writeBackup(database()) };
}
