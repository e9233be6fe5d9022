import { toHex } from './hex';
import { busOf, PROTOCOL, protocolFor, passesDefaultFilter, type Target } from './target';

/** In the order that they must be sent: the flow-control mode is refused before its header and data. */
export const SETTING_NAMES = [
  'protocol',
  'timer',
  'priority',
  'header',
  'filter',
  'extendedAddress',
  'flowHeader',
  'flowData',
  'flowMode',
] as const;

export type SettingName = (typeof SETTING_NAMES)[number];

/** The AT command that holds for each setting. */
export type Settings = Partial<Record<SettingName, string>>;

const DEFAULT_RECEPTION: Settings = {
  filter: 'ATCRA',
  extendedAddress: 'ATCEA',
  flowMode: 'ATFCSM0',
};

/** What is left out here is unknown after a reset, or depends on the protocol. */
export const AFTER_RESET: Settings = { ...DEFAULT_RECEPTION, priority: 'ATCP18' };

const BROADCAST_HEADER = { can11: '7DF', can29: '18DB33F1' } as const;
const TIMER_STEP_MS = 4;
const SEND_ALL_FRAMES = '300000';

export function protocolCommand(protocol: number): string {
  // ATTP leaves the protocol that the adapter has saved alone.
  return protocol === PROTOCOL.search ? 'ATSP0' : `ATTP${protocol}`;
}

function headerSettings(id: string): Settings {
  // Eight-digit ATSH needs firmware 2.0.
  return id.length === 8
    ? { priority: `ATCP${id.slice(0, 2)}`, header: `ATSH${id.slice(2)}` }
    : { header: `ATSH${id}` };
}

function addressSettings(target: Target, protocol: number, current: Settings): Settings {
  if (target === 'broadcast') {
    const bus = busOf(protocol);
    const headerIsDefault = bus === 'legacy' || current.header === undefined;
    return {
      ...DEFAULT_RECEPTION,
      ...(headerIsDefault ? {} : headerSettings(BROADCAST_HEADER[bus])),
    };
  }
  const { requestHeader, replyId, extendedAddress = '' } = target;
  if (passesDefaultFilter(target))
    return { ...DEFAULT_RECEPTION, ...headerSettings(requestHeader) };
  return {
    ...headerSettings(requestHeader),
    filter: `ATCRA${replyId}`,
    extendedAddress: `ATCEA${extendedAddress}`,
    flowHeader: `ATFCSH${requestHeader}`,
    flowData: `ATFCSD${extendedAddress}${SEND_ALL_FRAMES}`,
    flowMode: 'ATFCSM1',
  };
}

/** What must hold before a request goes to `target`. */
export function wantedSettings(
  target: Target,
  carProtocol: number,
  timerMs: number,
  current: Settings,
): Settings {
  const protocol = protocolFor(target, carProtocol);
  return {
    protocol: protocolCommand(protocol),
    timer: `ATST${toHex(timerMs / TIMER_STEP_MS)}`,
    ...addressSettings(target, protocol, current),
  };
}

/** Another way to the same end, for an adapter that lacks `command`. */
export function substitutesFor(command: string): string[] | null {
  if (command.startsWith('ATTP')) return [command.replace('TP', 'SP')];
  if (command === 'ATCRA') return ['ATAR'];
  const id = /^ATCRA(.+)$/.exec(command)?.[1];
  return id ? [`ATCF${id}`, `ATCM${id.length === 8 ? '1FFFFFFF' : '7FF'}`] : null;
}
