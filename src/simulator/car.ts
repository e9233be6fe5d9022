import type { ModuleAddress } from '../obd/target';

export interface SimulatedModule {
  /** On K-line and J1850, `replyId` is the one-byte sender. */
  address: ModuleAddress;
  /** It also answers the standard broadcasts. */
  isObd: boolean;
  isSlow?: boolean;
  /** Requests that it answers with a "wait" frame first. */
  waitsOn?: string[];
  /** Whether a request that it does not know gets a refusal or, against the standard, nothing. */
  ignoresUnknown?: boolean;
  /** Request to whole answer, in hex. A list is one message per item, as K-line sends them. */
  answers: Record<string, string | string[]>;
}

export interface SimulatedCar {
  /** As `ATDPN` would report it. */
  protocol: number;
  ignitionOn: boolean;
  modules: SimulatedModule[];
}
