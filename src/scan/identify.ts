import type { Adapter } from '../obd/adapter';
import { dataBySender, positives } from '../obd/answers';
import { readSpeedKmh } from '../obd/liveData';
import { ModuleChannel } from '../obd/moduleChannel';
import type { ObdBus } from '../obd/obdBus';
import { REQUEST } from '../obd/requests';
import { isStandingStill } from '../obd/safety';
import { standardAddress } from '../obd/target';
import { joinVinLines, readVin } from '../obd/vin';
import type { ModuleReading } from '../vehicles/moduleReading';
import { runSession, Stopped, type Session, type SessionOptions, type StopReason } from './session';

export interface VinAnswer {
  vin: string;
  sender: string;
}

export async function checkIgnition({ bus }: Session): Promise<void> {
  if (!(await bus.wake())) throw new Stopped('ignition_off');
  const { answers, failure } = await bus.hear(REQUEST.speed);
  // A car that reports no speed may be scanned, but not one whose speed could not be made out.
  if (failure === 'garbled' || failure === 'endless') throw new Stopped('adapter_fault');
  if (!isStandingStill(positives(answers).flatMap(({ data }) => readSpeedKmh(data) ?? []))) {
    throw new Stopped('vehicle_moving');
  }
}

async function readBroadcastVin(bus: ObdBus, mayRepeat = true): Promise<VinAnswer | null> {
  const answers = [...dataBySender(await bus.broadcast(REQUEST.vin))]
    .sort(([a], [b]) => Number(b === bus.engineId) - Number(a === bus.engineId))
    .map(([sender, lines]) => ({ sender, data: joinVinLines(lines) }));
  // K-line gives no other sign of a lost line.
  if (mayRepeat && answers.some(({ data }) => data === null)) {
    return readBroadcastVin(bus, false);
  }
  for (const { sender, data } of answers) {
    const vin = data && readVin(data);
    if (vin) return { vin, sender };
  }
  return null;
}

export async function readCarVin(session: Session): Promise<VinAnswer | null> {
  const broadcast = await readBroadcastVin(session.bus);
  const engine = session.bus.engineId && standardAddress(session.bus.engineId);
  if (broadcast || !engine) return broadcast;
  const channel = new ModuleChannel(session.requester, engine, session.bus.isFast(engine.replyId));
  const answer = await channel.ask(REQUEST.moduleVin, { mayBeLong: true });
  const vin = answer.kind === 'positive' ? readVin(answer.data) : null;
  return vin ? { vin, sender: engine.replyId } : null;
}

/** A second-hand engine unit reports its donor's VIN, so the cluster and another may outvote it. */
export function carVinOf(modules: ModuleReading[], engineVin: string | null): string | null {
  const holders = (vin: string | null): number =>
    modules.filter((module) => vin && module.vin === vin).length;
  const clusterVin = modules.find(({ role }) => role === 'cluster')?.vin ?? null;
  if (holders(clusterVin) > Math.max(1, holders(engineVin))) return clusterVin;
  return engineVin ?? modules.find(({ vin }) => vin)?.vin ?? null;
}

/** The "Read VIN" button: the first two steps of a scan. */
export async function readVinOnly(
  adapter: Adapter,
  options: SessionOptions = {},
): Promise<{ vin: string | null; stoppedBy: StopReason | null }> {
  let vin: string | null = null;
  const { stoppedBy } = await runSession(adapter, options, async (session) => {
    await checkIgnition(session);
    vin = (await readCarVin(session))?.vin ?? null;
  });
  return { vin, stoppedBy };
}
