import { z } from 'zod';

import { isSteeringModule } from '../obd/safety';
import { PROTOCOL, type ModuleAddress } from '../obd/target';
import { families, modulesOf } from '../vehicles/profiles';
import { familySchema, type Family, type ModuleRole } from '../vehicles/profileSchema';
import type { SimulatedCar, SimulatedModule } from './car';

const STAND_IN_REQUEST = '22F1A0';
const DEFAULT_HEADERS = ['720', '7E0', '7E1', '760', '737'];

const cleanHex = z.string().transform((text) => text.replace(/\s/g, '').toUpperCase());

/** `{"7E0:22F1A0": "62F1A001D4C0", "03": "430133000000"}`; a key with no header is a broadcast. */
export const scriptSchema = z.record(
  cleanHex.pipe(
    z
      .string()
      .regex(/^([0-7][0-9A-E][0-9A-F]:|[01][0-9A-F]{7}:)?([0-9A-F]{2}){1,7}$/)
      .refine((key) => !isSteeringModule({ requestHeader: key.split(':')[0] ?? '', replyId: '' })),
  ),
  cleanHex.pipe(z.string().regex(/^(([0-9A-F]{2}){1,4095}|NODATA)$/)),
);
export type Script = z.infer<typeof scriptSchema>;

function moduleAt(requestHeader: string): { role: ModuleRole; address: ModuleAddress } {
  const known = families
    .flatMap(modulesOf)
    .find(({ address }) => address.requestHeader === requestHeader && !address.extendedAddress);
  const replyId = (parseInt(requestHeader, 16) + 8)
    .toString(16)
    .toUpperCase()
    .padStart(requestHeader.length, '0');
  return known ?? { role: 'other', address: { requestHeader, replyId } };
}

/** The stand-in identifier exists on no real car, so only demo cars are ever asked for it. */
export function demoFamily(headers: string[] = []): Family {
  const named = headers.map(moduleAt);
  const defaults = DEFAULT_HEADERS.map(moduleAt).filter(
    ({ role }) => !named.some((each) => each.role === role),
  );
  const addresses = [...named, ...defaults].map(({ role, address }) => ({
    module: role,
    ...address,
  }));
  const layout = { requestHex: STAND_IN_REQUEST, length: 3, decode: 'uint24_km', kind: 'odometer' };
  const rows = addresses.map((at) => ({ ...at, ...layout, evidence: 'reported', source: 'demo' }));
  return familySchema.parse({ key: 'demo', makes: [], addresses, rows });
}

/** A car that answers what the script lists, and set-up and `0100` by itself. */
export function carFromScript(script: Script): { car: SimulatedCar; demoFamily?: Family } {
  const modules = new Map<string, SimulatedModule>();
  const moduleFor = (header: string): SimulatedModule => {
    const { address } = moduleAt(header);
    const isObd = header === '7E0';
    const module = modules.get(header) ?? { address, isObd, ignoresUnknown: true, answers: {} };
    modules.set(header, module);
    return module;
  };
  moduleFor('7E0');

  const standInHeaders: string[] = [];
  for (const [key, answer] of Object.entries(script)) {
    const [request = '', header = '7E0'] = key.split(':').reverse();
    if (request === STAND_IN_REQUEST) standInHeaders.push(header);
    if (answer !== 'NODATA') moduleFor(header).answers[request] = answer;
  }
  return {
    car: { protocol: PROTOCOL.can11, ignitionOn: true, modules: [...modules.values()] },
    demoFamily: standInHeaders.length > 0 ? demoFamily(standInHeaders) : undefined,
  };
}
