import { readingOf, weighedValueAt, type Finding, type Reading } from '../assessment/assessment';
import { describeCode } from '../report/codeDescriptions/describeCode';
import type { Language } from '../i18n/locale';
import { vinOf, type Report } from '../report/report';
import type { ReportView } from '../report/view/reportView';
import { statusOf } from '../scan/scanRecord';
import { mainRoleOf } from '../vehicles/profileSchema';

const moduleOf = (reading: Reading): string =>
  reading.stands === 'record' ? 'other' : mainRoleOf(reading.role);

function findingJson(finding: Finding): object {
  const { type, reasons } = finding;
  if (type === 'different_vin') {
    return {
      type,
      moduleA: mainRoleOf(finding.role),
      moduleB: null,
      differenceKm: null,
      reasons,
      vin: finding.vin,
    };
  }
  const { subject, against, differenceKm } = finding;
  const witness = {
    id: against.moduleId,
    record: against.record,
    km: against.km,
    date: against.date,
  };
  return {
    type,
    moduleA: moduleOf(subject),
    moduleB: moduleOf(against),
    differenceKm,
    reasons,
    witness,
  };
}

/** The object that `--json` prints. docs/terminal.md lists its fields. */
export function reportJson(report: Report, view: ReportView, language: Language): object {
  const { scan, assessment } = report;
  const moduleReadings = scan.modules.map(({ id, role, status, vin, values, codes }) => {
    const reading = readingOf(assessment, id);
    return {
      module: mainRoleOf(role),
      status: reading ? 'ok' : status,
      km: reading?.km ?? null,
      role,
      id,
      typed: reading?.record === 'typed',
      vin,
      codesRead: codes !== null,
      values: values.map(({ request, rawHex, evidence }, index) => {
        const weighed = weighedValueAt(assessment, { moduleId: id, valueIndex: index });
        return {
          request,
          rawHex,
          evidence,
          km: weighed?.km,
          kind: weighed?.kind,
          record: weighed?.record,
          use: weighed?.use,
        };
      }),
    };
  });
  const recordReadings = assessment.readings
    .filter(({ stands }) => stands === 'record')
    .map(({ km, record, date }) => ({ module: 'other', status: 'ok', km, record, date }));

  return {
    status: statusOf(scan),
    cutShortBy: scan.cutShortBy,
    demo: report.isDemo,
    vin: vinOf(report),
    make: scan.make,
    score: assessment.score,
    band: assessment.band,
    compared: assessment.readings.length,
    openPoints: assessment.openPoints,
    question: assessment.question,
    summary: view.headline,
    readings: [...moduleReadings, ...recordReadings],
    findings: assessment.findings.map((finding, index) => ({
      ...findingJson(finding),
      ask: view.findings[index]?.question,
    })),
    troubleCodes: scan.modules.flatMap(({ role, codes }) =>
      (codes ?? []).map((each) => ({
        ...each,
        module: mainRoleOf(role),
        description: describeCode(each.code, language),
      })),
    ),
    warningLamp: scan.warningLamp,
    kmSinceCodesCleared: scan.kmSinceCodesCleared,
    notices: view.notices,
    adapter: {
      firmware: scan.firmware,
      protocol: scan.protocol,
      sendsLongRequests: scan.sendsLongRequests,
    },
    rulesVersion: assessment.rulesVersion,
  };
}
