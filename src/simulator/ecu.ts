import { byteLength, readUint, sliceBytes, splitBytes, toHex } from '../obd/hex';
import type { SimulatedModule } from './car';

const PAGE_SIZE = 0x20;
const NOT_SUPPORTED = '11';
const WRONG_LENGTH = '13';
const OUT_OF_RANGE = '31';

function bitmapPage({ answers }: SimulatedModule, service: string, page: number): string | null {
  const pids = Object.keys(answers)
    .filter((request) => request.startsWith(service))
    .map((request) => readUint(request, 1));
  if (page > 0 && !pids.some((pid) => pid > page)) return null;
  const isListed = (pid: number): boolean =>
    pids.includes(pid) || (pid % PAGE_SIZE === 0 && pids.some((each) => each > pid));
  const bits = Array.from({ length: PAGE_SIZE }, (_, index) => Number(isListed(page + index + 1)));
  return toHex(page) + toHex(parseInt(bits.join(''), 2), 4);
}

/** The messages that a module sends for one request. */
export function respond(module: SimulatedModule, request: string, isBroadcast: boolean): string[] {
  const known = module.answers[request];
  if (known !== undefined) return [known].flat();

  const service = sliceBytes(request, 0, 1);
  const parameters = splitBytes(sliceBytes(request, 1)).map((byte) => readUint(byte));
  if (
    module.isObd &&
    ['01', '09'].includes(service) &&
    parameters.every((pid) => pid % PAGE_SIZE === 0)
  ) {
    const pages = parameters.flatMap((page) => bitmapPage(module, service, page) ?? []);
    return pages.length > 0 ? [`4${service.charAt(1)}${pages.join('')}`] : [];
  }
  if (isBroadcast || module.ignoresUnknown) return [];

  const knowsService = Object.keys(module.answers).some((each) => each.startsWith(service));
  const isTooShort = ['19', '22'].includes(service) && byteLength(request) < 3;
  if (isTooShort) return [`7F${service}${WRONG_LENGTH}`];
  return [`7F${service}${knowsService ? OUT_OF_RANGE : NOT_SUPPORTED}`];
}
