import { weighedValueAt } from '../../assessment/assessment';
import { splitBytes } from '../../obd/hex';
import type { Report } from '../report';
import type { Wording } from './wording';

export interface Fact {
  label: string;
  value: string;
}

export interface RawReply {
  module: string;
  request: string;
  reply: string;
  value: string;
  source: string;
}

export interface Appendix {
  facts: Fact[];
  replies: RawReply[];
}

const PROTOCOL_NAMES = [
  '',
  'SAE J1850 PWM',
  'SAE J1850 VPW',
  'ISO 9141-2',
  'KWP2000 (5 baud)',
  'KWP2000',
  'CAN 11 bit, 500 kbit/s',
  'CAN 29 bit, 500 kbit/s',
  'CAN 11 bit, 250 kbit/s',
  'CAN 29 bit, 250 kbit/s',
];

/** What an expert needs to check the report. */
export function appendixOf({ scan, device, assessment, isDemo }: Report, words: Wording): Appendix {
  const { t, locale } = words;
  const seconds = locale.number((Date.parse(scan.finishedAt) - Date.parse(scan.startedAt)) / 1000);
  const facts = [
    {
      label: t('report.fact.adapter'),
      value: [device.name, scan.firmware].filter(Boolean).join(', '),
    },
    { label: t('report.fact.protocol'), value: PROTOCOL_NAMES[scan.protocol] ?? '' },
    {
      label: t('report.fact.duration'),
      value: t(isDemo ? 'report.simulatedSeconds' : 'report.seconds', { seconds }),
    },
    {
      label: t('report.fact.rules'),
      value: t('report.rulesVersion', { version: assessment.rulesVersion }),
    },
  ];

  const replies = scan.modules.flatMap(({ id, role, values }) =>
    values.map(({ request, rawHex, evidence, source }, index) => {
      const weighed = weighedValueAt(assessment, { moduleId: id, valueIndex: index });
      const use = t(`report.use.${weighed?.use ?? 'no_value'}`);
      const distance = weighed?.km ? words.distance(weighed.km) : null;
      const isPlain = weighed?.use === 'scored';
      const value =
        weighed?.use === 'at_least'
          ? t('report.row.atLeast', { distance })
          : [distance, !isPlain && use].filter(Boolean).join(', ');
      return {
        module: `${t(`report.module.${role}`)} ${id}`,
        request,
        reply: splitBytes(rawHex).join(' '),
        value,
        source:
          source === 'demo'
            ? t('report.demoShort')
            : `${t(`report.evidence.${evidence}`)}: ${source}`,
      };
    }),
  );
  return { facts, replies };
}
