import type { Finding, MileageFinding, Reading, VinFinding } from '../../assessment/assessment';
import type { Wording } from './wording';

export interface FindingText {
  sentence: string;
  /** The figures behind it, each with the record that it comes from. */
  evidence: string[];
  reasons: string[];
  question: string;
}

function sentenceOf(
  { type, subject, against, differenceKm }: MileageFinding,
  words: Wording,
): string {
  const names = {
    subject: words.inSentence(subject),
    against: words.inSentence(against),
    distance: words.distance(differenceKm),
  };
  if (type === 'cluster_lower') return words.t('report.finding.dashboardLower', names);
  const direction = subject.km < against.km ? 'lower' : 'higher';
  const key = type === 'single_outlier' ? (`${direction}ThanRest` as const) : direction;
  return words.t(`report.finding.${key}`, names);
}

function mileageText(finding: MileageFinding, words: Wording): Omit<FindingText, 'reasons'> {
  const { t } = words;
  const { type, subject, against, replacedModuleId } = finding;
  const witness = (reading: Reading): string =>
    t('report.finding.witness', {
      name: words.sourceName(reading),
      distance: words.distance(reading.km),
    }) + (reading.record === 'odometer' ? '' : ` · ${words.record(reading)}`);

  const replaced = [subject, against].find(
    ({ moduleId }) => moduleId !== null && moduleId === replacedModuleId,
  );
  const inQuestion =
    replaced ?? (type !== 'cluster_lower' && subject.stands === 'module' ? subject : null);
  const aboutRecords = type === 'cluster_lower' ? 'askDashboard' : 'askRecords';
  return {
    sentence: sentenceOf(finding, words),
    evidence: [
      witness(subject),
      witness(against),
      ...(replaced
        ? [t('report.finding.becauseOfVin', { subject: words.inSentence(replaced) })]
        : []),
    ],
    question: inQuestion
      ? t('report.finding.askModule', {
          subject: words.inSentence({ ...inQuestion, stands: 'module' }),
        })
      : t(`report.finding.${aboutRecords}`),
  };
}

function vinText(finding: VinFinding, words: Wording): Omit<FindingText, 'reasons'> {
  const subject = words.inSentence({ ...finding, record: 'odometer' });
  return {
    sentence: words.t('report.finding.differentVin', { subject }),
    evidence: [words.t('report.finding.vinDetail', { vin: finding.vin })],
    question: words.t('report.finding.askModule', { subject }),
  };
}

export function findingText(finding: Finding, words: Wording): FindingText {
  const text =
    finding.type === 'different_vin' ? vinText(finding, words) : mileageText(finding, words);
  const { sentence } = words.locale;
  return {
    sentence: sentence(text.sentence),
    evidence: text.evidence.map(sentence),
    reasons: finding.reasons.map((reason) => words.t(`report.reason.${reason}`)),
    question: sentence(text.question),
  };
}
