import type { ScanRecord } from '../../scan/scanRecord';
import { describeCode } from '../codeDescriptions/describeCode';
import type { Wording } from './wording';

export interface CodeList {
  groups: { module: string; codes: { code: string; description: string; status: string }[] }[];
  /** No codes or not read, the warning lamp, and the modules left out. */
  remarks: string[];
}

export function codeList({ modules, warningLamp }: ScanRecord, words: Wording): CodeList {
  const { t, locale } = words;
  const groups = modules
    .filter(({ codes }) => codes?.length)
    .map((module) => ({
      module: words.moduleName(module),
      codes: (module.codes ?? []).map(({ code, status }) => ({
        code,
        description: describeCode(code, locale.language) ?? t('report.codes.noDescription'),
        status: t(`report.codes.${status}`),
      })),
    }));

  const unread = modules
    .filter(({ codes }) => codes === null)
    .map((module) => words.moduleName(module));
  const noneRead = unread.length === modules.length;
  const remarks = [
    noneRead && t('report.codes.notRead'),
    !noneRead && groups.length === 0 && t('report.codes.none'),
    warningLamp !== null && t(warningLamp ? 'report.codes.lampOn' : 'report.codes.lampOff'),
    !noneRead && unread.length > 0 && t('report.codes.notReadFrom', { modules: unread.join(', ') }),
  ];
  return { groups, remarks: remarks.filter((remark) => remark !== false) };
}
