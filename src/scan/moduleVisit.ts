import { ModuleChannel, type AskOptions, type ModuleAnswer } from '../obd/moduleChannel';
import { faultRecordRequest, REQUEST } from '../obd/requests';
import { protocolFor } from '../obd/target';
import { readModuleFaults, type ModuleFault } from '../obd/troubleCodes';
import { readVin } from '../obd/vin';
import { decodeFaultStamp, decodeMileage } from '../vehicles/decode';
import type { MileageValue, ModuleReading } from '../vehicles/moduleReading';
import type { KnownModule } from '../vehicles/profiles';
import type { Family } from '../vehicles/profileSchema';
import type { Notebook } from './notebook';
import { Stopped, type Session } from './session';

const MAX_FAULT_STAMPS = 10;
const SINGLE_FRAME_DATA_BYTES = 4;
const PATIENT_KNOCKS = 2;

export interface VisitContext extends Session {
  notebook: Notebook;
  carVin: string | null;
  faultStamps: Family['faultStamps'];
  /** Told of every answer to a request of three or more bytes. */
  onLongRequest(answer: ModuleAnswer): void;
}

/** Everything that a scan asks of one module: its mileage rows, VIN, codes and fault stamps. */
export class ModuleVisit {
  private readonly channel: ModuleChannel;
  private readonly knocked = new Map<string, ModuleAnswer>();
  private failure: ModuleReading['failure'] = null;

  constructor(
    private readonly known: KnownModule,
    private readonly context: VisitContext,
  ) {
    const { address } = known;
    this.channel = new ModuleChannel(
      context.requester,
      address,
      context.bus.isFast(address.replyId),
    );
  }

  async run(): Promise<void> {
    const { known, context } = this;
    const isPresent =
      context.bus.responderIds.includes(known.address.replyId) || (await this.find());
    if (!isPresent && !known.isUsual) return;

    const module = context.notebook.enter(known.address.replyId, known.role, 'no_response');
    if (isPresent) {
      await this.readMileage(module);
      await this.readVin(module);
      await this.readFaults(module);
    }
    module.failure = this.failure;
    if (this.failure === 'unreachable' && module.status !== 'ok') module.status = 'unsupported';
  }

  /**
   * Silence proves little: a frame may be lost, and some modules ignore a request that they do not
   * know. So every request gets a try, though only the first ones wait for a slow module.
   */
  private async find(): Promise<boolean> {
    for (const [request, isPatient] of this.knocks()) {
      const answer = await this.channel.knock(request, this.optionsFor(request), isPatient);
      await this.note(request, answer);
      if (answer.kind === 'positive' || answer.kind === 'refused')
        this.knocked.set(request, answer);
      if (this.channel.isPresent || this.failure === 'garbled') return true;
      if (this.failure) return false;
    }
    return false;
  }

  private knocks(): [request: string, isPatient: boolean][] {
    const { known, context } = this;
    const [first = REQUEST.moduleVin, ...rest] = known.requests.keys();
    // Nearly every module knows the VIN request, whatever else it ignores.
    const usual = [...new Set([first, REQUEST.moduleVin, ...rest, REQUEST.moduleCodes])];
    // A second address for a unit that has already answered at its first is seldom in use.
    const isSpare =
      !known.isUsual &&
      known.role !== 'other' &&
      context.notebook
        .readings()
        .some(({ role, values }) => role === known.role && values.some((v) => !v.isStandard));
    const requests = known.isUsual ? usual : [first, ...(isSpare ? [] : [first]), ...rest];
    const patientKnocks = isSpare ? 1 : PATIENT_KNOCKS;
    // With no count digit, even an answered knock waits out its timer, so a quick one goes first.
    const quick: [string, boolean][] = context.requester.countWorks ? [] : [[first, false]];
    return [
      ...quick,
      ...requests.map((request, index): [string, boolean] => [request, index < patientKnocks]),
    ];
  }

  private optionsFor(request: string): AskOptions {
    const { requests, address } = this.known;
    const room = SINGLE_FRAME_DATA_BYTES - (address.extendedAddress ? 1 : 0);
    return { mayBeLong: !requests.get(request)?.every(({ length }) => length <= room) };
  }

  private async ask(request: string): Promise<ModuleAnswer> {
    const early = this.knocked.get(request);
    this.knocked.delete(request);
    if (early) return early;
    // One endless wait has cost 20 s already; more would starve the other modules.
    if (this.failure === 'endless' || this.failure === 'unreachable') return { kind: 'silent' };
    const answer = await this.channel.ask(request, this.optionsFor(request));
    await this.note(request, answer);
    return answer;
  }

  private async note(request: string, answer: ModuleAnswer): Promise<void> {
    const { bus, requester, onLongRequest } = this.context;
    if (request.length > 4) onLongRequest(answer);
    if (answer.kind !== 'failed') return;
    if (answer.failure !== 'no_bus') {
      this.failure = answer.failure;
      return;
    }
    // On the other id width, a bus error only means that nothing listens there.
    const isOwnWidth = protocolFor(this.known.address, requester.protocol) === requester.protocol;
    if (isOwnWidth && !(await bus.isAwake())) throw new Stopped('ignition_off');
  }

  private async readValue(
    module: ModuleReading,
    request: string,
    decode: (data: string) => MileageValue | null,
  ): Promise<ModuleAnswer> {
    const valueOf = (answer: ModuleAnswer): MileageValue | null =>
      answer.kind === 'positive' ? decode(answer.data) : null;
    const answer = await this.ask(request);
    const value = valueOf(answer);
    if (value)
      this.context.notebook.addValue(module, value, async () => valueOf(await this.ask(request)));
    return answer;
  }

  private async readMileage(module: ModuleReading): Promise<void> {
    for (const [request, variants] of this.known.requests) {
      const { kind } = await this.readValue(module, request, (data) =>
        decodeMileage(variants, data),
      );
      const hasAnswered = kind === 'positive' || kind === 'refused';
      if (hasAnswered && module.status !== 'ok') module.status = 'unsupported';
    }
  }

  private async readVin(module: ModuleReading): Promise<void> {
    const askVin = async (): Promise<string | null> => {
      const answer = await this.ask(REQUEST.moduleVin);
      return answer.kind === 'positive' ? readVin(answer.data) : null;
    };
    const vin = await askVin();
    const { carVin } = this.context;
    // Another car's VIN is a finding, so it must be read twice.
    if (vin && (!carVin || vin === carVin || vin === (await askVin()))) module.vin = vin;
  }

  private async readFaults(module: ModuleReading): Promise<void> {
    const answer = await this.ask(REQUEST.moduleCodes);
    const faults = answer.kind === 'positive' ? readModuleFaults(answer.data) : null;
    if (!faults) return;
    this.context.notebook.addCodes(module, faults);
    await this.readFaultStamps(module, faults);
  }

  private async readFaultStamps(module: ModuleReading, faults: ModuleFault[]): Promise<void> {
    const { faultStamps } = this.context;
    if (!faultStamps) return;
    const codes = [...new Set(faults.map(({ codeHex }) => codeHex))].slice(0, MAX_FAULT_STAMPS);
    for (const request of codes.map(faultRecordRequest)) {
      await this.readValue(module, request, (data) => decodeFaultStamp(faultStamps, request, data));
    }
  }
}
