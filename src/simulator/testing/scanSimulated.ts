import { assess } from '../../assessment/assess';
import { NOTHING_TYPED } from '../../assessment/assessment';
import { Adapter } from '../../obd/adapter';
import { runScan } from '../../scan/runScan';
import { assessmentInput } from '../../scan/scanRecord';
import { findDemo } from '../demoCars';
import { SimulatedAdapter } from '../simulatedAdapter';
import { VirtualClock } from '../virtualClock';

export const START = Date.parse('2027-01-06T09:30:00Z');

/** Scans over any transport on a virtual clock. */
export async function scanOver(makeTransport, options: any = {}) {
  const clock = new VirtualClock(options.startAt ?? START);
  const transport = makeTransport(clock);
  const adapter = new Adapter(transport, { clock });
  const typed = { ...NOTHING_TYPED, ...options.typed };
  const events = [];
  const onEvent = (event) => {
    events.push(event);
    options.onEvent?.(event, transport);
  };
  await clock.run(adapter.open());
  const startedAt = clock.now();
  const outcome: any = await clock.run(runScan(adapter, { ...options, typed, onEvent }));
  const known = { typed, earlierScans: options.earlierScans ?? [], chosenVin: null };
  const assessment = outcome.record && assess(assessmentInput(outcome.record, known));
  return { ...outcome, assessment, events, transport, adapter, clock, ms: clock.now() - startedAt };
}

/** Scans a demo car by name, or `{ car, quirks, faults }`. */
export function scanSimulated(demoOrName, options: any = {}) {
  const demo = typeof demoOrName === 'string' ? findDemo(demoOrName as any) : demoOrName;
  const { quirks = demo.quirks, faults = demo.faults } = options;
  return scanOver((clock) => new SimulatedAdapter(demo.car, { clock, quirks, faults }), {
    demoFamily: demo.demoFamily,
    ...options,
  });
}
