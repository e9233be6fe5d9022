import { busOf, PROTOCOL, standardAddress } from '../obd/target';
import { writeFrames } from '../obd/writeFrames';
import type { SimulatedCar, SimulatedModule } from './car';
import { respond } from './ecu';
import type { ElmSettings } from './elmSettings';
import { TIMING } from './timing';

export interface BusFrame {
  /** Counted from the request. */
  atMs: number;
  /** With its header, without spaces. */
  line: string;
  endsMessage: boolean;
}

const WAIT_MS = 120;

export function sendId(settings: ElmSettings, protocol: number): string {
  if (busOf(protocol) === 'can29')
    return settings.priority + (settings.header?.padStart(6, '0') ?? 'DB33F1');
  return settings.header?.slice(-3) ?? '7DF';
}

/** Whether the adapter is on the car's wires at the car's bit rate. */
export function sharesBus(car: SimulatedCar, protocol: number): boolean {
  const bitRate = (each: number): number => (each < PROTOCOL.can11 ? each : each - (each % 2));
  return car.ignitionOn && bitRate(protocol) === bitRate(car.protocol);
}

function passesFilter(id: string, { filter, filterMask }: ElmSettings): boolean {
  if (filter === null) return standardAddress(id) !== null;
  const mask = filterMask ? parseInt(filterMask, 16) : -1;
  return filter.length === id.length && ((parseInt(id, 16) ^ parseInt(filter, 16)) & mask) === 0;
}

function getsFlowControl({ address }: SimulatedModule, settings: ElmSettings): boolean {
  const { requestHeader, replyId, extendedAddress = '' } = address;
  if (!settings.customFlow) return standardAddress(replyId)?.requestHeader === requestHeader;
  return (
    settings.flowHeader === requestHeader && !!settings.flowData?.startsWith(`${extendedAddress}30`)
  );
}

/** Every frame that the adapter could hear after sending `request`, in the order of time. */
export function framesOnBus(
  car: SimulatedCar,
  settings: ElmSettings,
  protocol: number,
  request: string,
): BusFrame[] {
  const bus = busOf(protocol);
  const id = sendId(settings, protocol);
  const isBroadcast = bus === 'legacy' || ['7DF', '18DB33F1'].includes(id);

  const frames = car.modules.flatMap((module) => {
    const { requestHeader, replyId, extendedAddress = null } = module.address;
    const isAddressed = isBroadcast
      ? module.isObd && protocol === car.protocol
      : requestHeader === id;
    if (!isAddressed || extendedAddress !== settings.extendedAddress) return [];
    if (bus !== 'legacy' && !passesFilter(replyId, settings)) return [];

    const format = { bus, extendedAddress: extendedAddress !== null };
    const waits = module.waitsOn?.includes(request) ? [`7F${request.slice(0, 2)}78`] : [];
    let atMs = (module.isSlow ? TIMING.slowAnswer : TIMING.answer) - TIMING.furtherFrame;
    return [...waits, ...respond(module, request, isBroadcast)].flatMap((payload, index) => {
      if (index === 1 && waits.length > 0) atMs += WAIT_MS;
      const lines = writeFrames({ sender: replyId, payload }, format);
      const sent = getsFlowControl(module, settings) ? lines : lines.slice(0, 1);
      return sent.map((line, at) => ({
        atMs: (atMs += TIMING.furtherFrame),
        line,
        endsMessage: at === lines.length - 1,
      }));
    });
  });
  return frames.sort((a, b) => a.atMs - b.atMs);
}
