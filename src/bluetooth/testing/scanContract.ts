import { NOTHING_TYPED } from '../../assessment/assessment';
import { Adapter } from '../../obd/adapter';
import type { Transport } from '../../obd/transport';
import { runScan, type ScanEvent } from '../../scan/runScan';
import { findDemo } from '../../simulator/demoCars';
import { SimulatedAdapter } from '../../simulator/simulatedAdapter';
import { VirtualClock } from '../../simulator/virtualClock';
import { FakePeripheral } from './fakePeripheral';
import { KNOWN_LAYOUTS } from './layouts';
import type { Pair } from './transportContract';

async function scanGolf(reach: (elm327: Transport) => Promise<Transport>, outageMs?: number) {
  const clock = new VirtualClock();
  const elm327 = new SimulatedAdapter(findDemo('golf').car, { clock });
  const adapter = new Adapter(await reach(elm327), { clock });
  await clock.run(adapter.open());

  const linkStates: string[] = [];
  let dropIsDue = outageMs !== undefined;
  const onEvent = (event: ScanEvent) => {
    if (event.type === 'link') linkStates.push(event.state);
    else if (dropIsDue && event.type === 'steps' && event.soFar()) {
      dropIsDue = false;
      clock.after(10, () => elm327.dropLink(outageMs));
    }
  };
  const outcome = await clock.run(runScan(adapter, { typed: NOTHING_TYPED, onEvent }));
  await adapter.close();
  if (outcome.kind !== 'finished') throw new Error(`The scan ended as ${outcome.kind}.`);

  const { vin, cutShortBy, modules } = outcome.record;
  const km = modules.flatMap(({ values }) => values.map((value) => value.km));
  return { linkStates, read: { vin, cutShortBy, km } };
}

/** Whole scans of a simulated car through either twin, held against a scan with no Bluetooth. */
export function describeScan(pair: Pair): void {
  async function scanOverBluetooth(outageMs?: number) {
    let peripheral!: FakePeripheral;
    const scan = await scanGolf(async (elm327) => {
      peripheral = new FakePeripheral('adapter', KNOWN_LAYOUTS.konnweiKw905, elm327);
      return (await pair(peripheral))();
    }, outageMs);
    expect(peripheral.refusals).toEqual([]);
    return scan;
  }

  const readDirectly = async () => (await scanGolf(async (elm327) => elm327)).read;

  describe('a scan of the simulated Golf', () => {
    it('reads what a direct link reads', async () => {
      const { read, linkStates } = await scanOverBluetooth();
      expect(read).toEqual(await readDirectly());
      expect(read).toMatchObject({ vin: expect.any(String), cutShortBy: null });
      expect(read.km).toContain(134_520);
      expect(linkStates).toEqual([]);
    });

    it('reconnects after a drop of 5 s, and loses nothing', async () => {
      const { read, linkStates } = await scanOverBluetooth(5_000);
      expect(linkStates).toEqual(['reconnecting', 'restored']);
      expect(read).toEqual(await readDirectly());
    });

    it('keeps the readings so far when the link stays down', async () => {
      const { read, linkStates } = await scanOverBluetooth(Infinity);
      expect(linkStates).toEqual(['reconnecting']);
      expect(read.cutShortBy).toBe('link_lost');
      expect(read.km).not.toEqual([]);
    });
  });
}
