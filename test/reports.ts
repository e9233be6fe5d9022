import { randomUUID } from 'node:crypto';

import { scoreReport } from '../src/report/report';
import { toFormText, vehicleFormSchema } from '../src/report/typedInput';
import { scanSimulated } from '../src/simulator/testing/scanSimulated';

/** A demo car's scan, ready to be saved. `form` is what the user typed. */
export async function unsavedScan(
  demo,
  { form = {}, at = '2027-01-06T09:30:00Z', ...fields }: any = {},
) {
  const details = vehicleFormSchema(() => at).parse({ ...toFormText(), ...form });
  const { record, log } = await scanSimulated(demo, {
    startAt: Date.parse(at),
    typed: details.typed,
  });
  const device = { id: 'adapter-1', name: 'IOS-Vlink' };
  return {
    report: {
      id: randomUUID(),
      isDemo: false,
      isRestored: false,
      device,
      ...details,
      scan: record,
      notes: '',
      ...fields,
    },
    log,
  };
}

export async function reportOf(demo, options: any = {}) {
  const { earlierScans = [], ...rest } = options;
  return scoreReport((await unsavedScan(demo, rest)).report, earlierScans);
}
