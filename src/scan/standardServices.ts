import { dataBySender, positives, type Answer } from '../obd/answers';
import { readDistanceKm, readLampStatus } from '../obd/liveData';
import type { ObdBus } from '../obd/obdBus';
import { REQUEST } from '../obd/requests';
import { isEngineId } from '../obd/target';
import { readStandardCodes, type TroubleCode } from '../obd/troubleCodes';
import { decodeMileage } from '../vehicles/decode';
import type { MileageValue, ModuleReading } from '../vehicles/moduleReading';
import {
  groupByRequest,
  isKnownReplyId,
  standardRows,
  type KnownModule,
} from '../vehicles/profiles';
import type { Layout, ModuleRole } from '../vehicles/profileSchema';
import type { Notebook } from './notebook';

const CODE_SERVICES = [
  [REQUEST.storedCodes, 'active'],
  [REQUEST.pendingCodes, 'pending'],
  [REQUEST.permanentCodes, 'permanent'],
] as const;

const NO_DISTANCE_KM = 0xffff;

export function valuesBySender(answers: Answer[], variants: Layout[]): Map<string, MileageValue> {
  return new Map(
    positives(answers).flatMap(({ sender, data }) => {
      const value = decodeMileage(variants, data);
      return value ? [[sender, value] as const] : [];
    }),
  );
}

/** The broadcast part of a scan: what every car answers, whatever its make. */
export class StandardServices {
  warningLamp: boolean | null = null;
  kmSinceCodesCleared: number | null = null;
  private readonly storedCodeCounts = new Map<string, number>();
  /** The only module that gave a mileage, or the only one on the bus. */
  private loneSender: string | null = null;

  constructor(
    private readonly bus: ObdBus,
    private readonly notebook: Notebook,
    private readonly known: KnownModule[],
  ) {
    if (bus.responderIds.length === 1) this.loneSender = bus.responderIds[0] ?? null;
  }

  moduleOf(sender: string): ModuleReading {
    return this.notebook.enter(sender, this.roleOf(sender));
  }

  async readMileage(): Promise<void> {
    for (const [request, variants] of groupByRequest(standardRows)) {
      const answers = await this.bus.broadcast(request);
      const values = valuesBySender(answers, variants);
      if (values.size === 1) this.loneSender ??= [...values.keys()][0] ?? null;
      for (const [sender, value] of values) {
        this.notebook.addValue(this.moduleOf(sender), value, async () => {
          return valuesBySender(await this.bus.broadcast(request), variants).get(sender) ?? null;
        });
      }
      if (request === REQUEST.distanceSinceCleared) this.noteDistanceSinceCleared(answers);
    }
  }

  /** False if the last request met only silence, which may mean that the ignition went off. */
  async readCodes(): Promise<boolean> {
    await this.readLamp();
    let heardLast = false;
    for (const [request, status] of CODE_SERVICES) {
      const answers = await this.bus.broadcast(request);
      // K-line sends three codes a line and gives no other sign of a lost one.
      if (status === 'active' && this.lacksStoredCodes(answers)) {
        answers.push(...(await this.bus.broadcast(request)));
      }
      for (const [sender, codes] of this.codesBySender(answers)) {
        // "No pending codes" alone does not mean that the module's codes were read.
        if (status !== 'active' && codes.length === 0) continue;
        const found = codes.map((code): TroubleCode => ({ code, status }));
        this.notebook.addCodes(this.moduleOf(sender), found);
      }
      heardLast = answers.length > 0;
    }
    return heardLast;
  }

  private roleOf(sender: string): ModuleRole {
    const named = this.known.find(({ address }) => address.replyId === sender);
    if (named) return named.role;
    // Beside a known engine, an id that some make gives its gearbox is not a second one.
    const isNamedElsewhere = this.bus.engineId !== null && isKnownReplyId(sender);
    const isLone = sender === this.loneSender && !isNamedElsewhere;
    return isEngineId(sender) || isLone ? 'engine' : 'other';
  }

  private async readLamp(): Promise<void> {
    for (const { sender, data } of positives(await this.bus.broadcast(REQUEST.warningLamp))) {
      const status = readLampStatus(data);
      if (!status) continue;
      this.warningLamp = this.warningLamp === true || status.lampOn;
      this.storedCodeCounts.set(sender, status.codeCount);
      // On K-line, a module with no codes may leave the request for them unanswered.
      if (this.bus.kind === 'legacy' && status.codeCount === 0) {
        this.notebook.addCodes(this.moduleOf(sender), []);
      }
    }
  }

  private noteDistanceSinceCleared(answers: Answer[]): void {
    const heard = positives(answers);
    const chosen = heard.find(({ sender }) => this.roleOf(sender) === 'engine') ?? heard[0];
    const km = chosen ? readDistanceKm(chosen.data) : null;
    this.kmSinceCodesCleared = km === NO_DISTANCE_KM ? null : km;
  }

  private codesBySender(answers: Answer[]): Map<string, string[]> {
    const codes = new Map<string, string[]>();
    for (const [sender, lines] of dataBySender(answers)) {
      const lists = lines.map((data) => readStandardCodes(data, this.bus.kind));
      if (lists.some(Boolean))
        codes.set(
          sender,
          lists.flatMap((list) => list ?? []),
        );
    }
    return codes;
  }

  private lacksStoredCodes(answers: Answer[]): boolean {
    if (this.bus.kind !== 'legacy') return false;
    const codes = this.codesBySender(answers);
    return [...this.storedCodeCounts].some(([id, count]) => new Set(codes.get(id)).size < count);
  }
}
