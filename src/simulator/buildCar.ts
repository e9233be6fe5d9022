import { textToHex, toHex } from '../obd/hex';
import { faultRecordRequest, REQUEST } from '../obd/requests';
import { busOf, PROTOCOL, standardAddress, type ModuleAddress } from '../obd/target';
import type { TroubleCode } from '../obd/troubleCodes';
import { familyOf, makeFromVin } from '../vehicles/makes';
import { groupByRequest, modulesOf, standardRows } from '../vehicles/profiles';
import type { Family, Layout, ModuleRole } from '../vehicles/profileSchema';
import type { SimulatedCar, SimulatedModule } from './car';
import {
  encodeBroadcastVin,
  encodeCode,
  encodeCodeList,
  encodeFaultRecord,
  encodeMileage,
} from './encode';
import type { Mileage } from './encode';

export interface ModuleSpec extends Pick<SimulatedModule, 'isSlow' | 'waitsOn' | 'ignoresUnknown'> {
  /** What each of its `odometer` rows holds. Left out, it refuses them. */
  km?: Mileage;
  /** By request, for counters, floors and single copies; null makes it refuse that one. */
  values?: Record<string, Mileage | null>;
  /** Which of a request's variants it speaks; the first unless told. */
  variant?: number;
  /** Its own VIN text, if not the car's. */
  vin?: string;
  codes?: (TroubleCode & { stampKm?: Mileage })[];
  /** It answers standard broadcasts, as an engine unit always does. */
  isObd?: boolean;
  /** For a module that the family's profile does not name, or names more than once. */
  replyId?: string;
}

export interface CarSpec {
  vin: string;
  protocol?: number;
  family?: Family;
  showsMiles?: boolean;
  speedKmh?: number;
  ignitionOn?: boolean;
  /** A module that is left out is silent. */
  modules: Partial<Record<ModuleRole, ModuleSpec>>;
}

const STATUS_BITS = { active: '09', stored: '08' } as const;

function mileageAnswers(
  requests: Map<string, Layout[]>,
  spec: ModuleSpec,
  defaultKm: Mileage | undefined,
  showsMiles = false,
): SimulatedModule['answers'] {
  return Object.fromEntries(
    [...requests].flatMap(([request, variants]) => {
      const inMiles = showsMiles ? variants.find(({ unitMiles }) => unitMiles) : undefined;
      const row = inMiles ?? variants[spec.variant ?? 0] ?? variants[0];
      const given = spec.values?.[request];
      const km = given === undefined && row?.kind === 'odometer' ? defaultKm : given;
      return row && km !== null && km !== undefined
        ? [[request, encodeMileage(row, km, showsMiles)]]
        : [];
    }),
  );
}

function standardAnswers(
  car: CarSpec,
  spec: ModuleSpec,
  isEngine: boolean,
  isLegacy: boolean,
): SimulatedModule['answers'] {
  const withStatus = (...statuses: TroubleCode['status'][]): string[] =>
    (spec.codes ?? []).filter(({ status }) => statuses.includes(status)).map(({ code }) => code);
  const stored = withStatus('active');
  return {
    [REQUEST.warningLamp]: `4101${toHex(stored.length + (stored.length ? 0x80 : 0))}076500`,
    [REQUEST.speed]: `410D${toHex(car.speedKmh ?? 0)}`,
    [REQUEST.storedCodes]: encodeCodeList(REQUEST.storedCodes, stored, isLegacy),
    [REQUEST.pendingCodes]: encodeCodeList(REQUEST.pendingCodes, withStatus('pending'), isLegacy),
    ...(!isLegacy && {
      [REQUEST.permanentCodes]: encodeCodeList(
        REQUEST.permanentCodes,
        withStatus('permanent'),
        false,
      ),
    }),
    ...(isEngine && { [REQUEST.vin]: encodeBroadcastVin(spec.vin ?? car.vin, isLegacy) }),
    ...mileageAnswers(groupByRequest(standardRows), spec, undefined),
  };
}

function diagnosticAnswers(car: CarSpec, spec: ModuleSpec): SimulatedModule['answers'] {
  const faults = (spec.codes ?? []).flatMap(({ code, status, stampKm }) =>
    status === 'active' || status === 'stored'
      ? [{ codeHex: `${encodeCode(code)}00`, bits: STATUS_BITS[status], stampKm }]
      : [],
  );
  const records = faults.flatMap(({ codeHex, stampKm }) => {
    const request = faultRecordRequest(codeHex);
    return stampKm === undefined ? [] : [[request, encodeFaultRecord(request, stampKm)]];
  });
  return {
    [REQUEST.moduleVin]: `62F190${textToHex(spec.vin ?? car.vin)}`,
    [REQUEST.moduleCodes]: `5902FF${faults.map(({ codeHex, bits }) => codeHex + bits).join('')}`,
    ...Object.fromEntries(records),
  };
}

function obdAddress(replyId: string): ModuleAddress {
  return standardAddress(replyId) ?? { requestHeader: '', replyId };
}

/** Builds a car whose modules answer in the byte layouts of its family's profile. */
export function buildCar(car: CarSpec): SimulatedCar {
  const protocol = car.protocol ?? PROTOCOL.can11;
  const bus = busOf(protocol);
  const family = car.family ?? familyOf(makeFromVin(car.vin), bus);
  const known = family ? modulesOf(family) : [];
  const engineId = { can11: '7E8', can29: '18DAF110', legacy: '10' }[bus];

  const modules = Object.entries(car.modules).flatMap(([role, spec]): SimulatedModule[] => {
    const { isSlow, waitsOn, ignoresUnknown, isObd = role === 'engine' } = spec;
    const manner = { isSlow, waitsOn, ignoresUnknown };
    const own = known.find(({ role: its, address }) =>
      spec.replyId ? address.replyId === spec.replyId : its === role,
    );
    const standard = isObd ? standardAnswers(car, spec, role === 'engine', bus === 'legacy') : {};
    const maker = own && {
      ...diagnosticAnswers(car, spec),
      ...mileageAnswers(own.requests, spec, spec.km, car.showsMiles),
    };
    const ownId = own?.address.replyId;
    const isOnObdBus = ownId?.length === engineId.length && standardAddress(ownId) !== null;
    if (own && (isOnObdBus || !isObd)) {
      return [{ ...manner, address: own.address, isObd, answers: { ...standard, ...maker } }];
    }
    // The unit answers standard requests on one id and its maker's on another.
    const obdId = own || !spec.replyId ? engineId : spec.replyId;
    return [
      ...(isObd ? [{ ...manner, address: obdAddress(obdId), isObd, answers: standard }] : []),
      ...(own && maker ? [{ ...manner, address: own.address, isObd: false, answers: maker }] : []),
    ];
  });
  return { protocol, ignitionOn: car.ignitionOn ?? true, modules };
}
