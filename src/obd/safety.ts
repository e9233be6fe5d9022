import { BITMAP_REQUESTS, REQUEST } from './requests';
import type { ModuleAddress, Target } from './target';

// Every rule that keeps a scan from harming a car. `Adapter.transmit`, the one function that
// sends requests, calls `assertAllowed` on each.

const READ_SERVICES = ['01', '03', '07', '09', '0A', '19', '1A', '21', '22'];

// Even reads have cost a car its power steering. By make: Volkswagen group, Ford, Renault and
// Nissan, Toyota, Hyundai, Fiat and Honda, BMW.
const STEERING_MODULES = ['712', '730', '742', '7A1', '7D4', '18DA30F1', '6F1+30'];

const STANDARD_REQUESTS: string[] = [REQUEST, BITMAP_REQUESTS].flatMap(Object.values<string>);
const FAULT_RECORD_REQUEST = /^1906[0-9A-F]{6}FF$/;

/** What the profile of the car being scanned lists. */
export interface Permit {
  requests: { target: Target; request: string }[];
  modules: ModuleAddress[];
  faultRecords: boolean;
}

export const STANDARD_ONLY: Permit = { requests: [], modules: [], faultRecords: false };

const ENGINE_HEADERS = ['7E0', '18DA10F1'];

export class ForbiddenRequest extends Error {
  override name = 'ForbiddenRequest';
}

function nameOf(target: Target): string {
  if (target === 'broadcast') return target;
  return [target.requestHeader, target.extendedAddress].filter(Boolean).join('+');
}

export function isReadRequest(request: string): boolean {
  return /^([0-9A-F]{2}){1,7}$/.test(request) && READ_SERVICES.includes(request.slice(0, 2));
}

export function isSteeringModule(target: Target): boolean {
  return STEERING_MODULES.includes(nameOf(target));
}

function isListed(target: Target, request: string, permit: Permit): boolean {
  const name = nameOf(target);
  if (permit.requests.some((each) => each.request === request && nameOf(each.target) === name)) {
    return true;
  }
  const isModuleRequest = request === REQUEST.moduleVin || request === REQUEST.moduleCodes;
  if (target === 'broadcast') return !isModuleRequest && STANDARD_REQUESTS.includes(request);
  // Some cars give their VIN no other way, and the make is unknown until they do.
  if (request === REQUEST.moduleVin && ENGINE_HEADERS.includes(name)) return true;
  return (
    permit.modules.some((module) => nameOf(module) === name) &&
    (isModuleRequest || (permit.faultRecords && FAULT_RECORD_REQUEST.test(request)))
  );
}

export function assertAllowed(target: Target, request: string, permit: Permit): void {
  if (!isReadRequest(request) || isSteeringModule(target) || !isListed(target, request, permit)) {
    throw new ForbiddenRequest(`${request} may not be sent to ${nameOf(target)}`);
  }
}

export function isStandingStill(speedsKmh: number[]): boolean {
  return speedsKmh.every((speed) => speed === 0);
}
