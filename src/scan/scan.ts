import type { AssessmentInput, TypedFigures } from '../assessment/assessment';
import type { Adapter } from '../obd/adapter';
import type { ModuleAnswer } from '../obd/moduleChannel';
import { familyOf, identifyMake, type Make } from '../vehicles/makes';
import type { Family } from '../vehicles/profileSchema';
import { confirmValues, withholdUnconfirmed } from './confirm';
import { carVinOf, checkIgnition, readCarVin, type VinAnswer } from './identify';
import { ModuleVisit } from './moduleVisit';
import { Notebook } from './notebook';
import { planFor, type Plan } from './plan';
import { assessmentInput, type CutShort, type ScanRecord } from './scanRecord';
import { Stopped, type Session } from './session';
import { StandardServices } from './standardServices';
import { moduleStepStatus, PENDING_STEPS, STEP_NAMES } from './steps';
import type { StepName, Steps, StepStatus } from './steps';

export interface ScanInput {
  /** From the form. The VIN that the car gives comes first in choosing the make. */
  typedVin?: string | null;
  typedMake?: string | null;
  typed: TypedFigures;
  /** Only for demo cars, whose stand-in identifier belongs to no real make. */
  demoFamily?: Family;
}

const MODULE_STEPS = STEP_NAMES.slice(STEP_NAMES.indexOf('engine'), STEP_NAMES.indexOf('codes'));
const WRONG_LENGTH = '13';

/** The steps of one scan, in order. */
export class Scan {
  steps: Steps = PENDING_STEPS;
  private readonly startedAt: string;
  private readonly notebook: Notebook;
  private readonly longRequestAnswers: ModuleAnswer[] = [];
  private vin: VinAnswer | null = null;
  private make: string | null = null;
  private family: Family | null = null;
  private standard: StandardServices | null = null;

  constructor(
    private readonly adapter: Adapter,
    private readonly session: Session,
    private readonly input: ScanInput,
    private readonly listener: { onStep(scan: Scan): void; onMake(make: Make | null): void },
  ) {
    this.startedAt = this.now();
    this.notebook = new Notebook(() => this.now());
  }

  async run(): Promise<void> {
    const { session } = this;
    await this.step('ignition', async () => {
      await checkIgnition(session);
      return 'ok';
    });
    await this.step('vin', async () => {
      this.vin = await readCarVin(session);
      return this.vin ? 'ok' : 'no_response';
    });

    const plan = this.plan();
    const standard = new StandardServices(session.bus, this.notebook, plan.modules);
    this.standard = standard;
    for (const name of MODULE_STEPS) {
      await this.step(name, async () => {
        if (name === 'engine') await standard.readMileage();
        if (name === 'engine' && this.vin) standard.moduleOf(this.vin.sender).vin = this.vin.vin;
        await this.visitModules(plan, name);
        return moduleStepStatus(name, this.notebook.readings());
      });
    }

    await this.step('codes', async () => {
      const heardLast = await standard.readCodes();
      if (!heardLast && !(await session.bus.isAwake())) throw new Stopped('ignition_off');
      return this.notebook.readings().some(({ codes }) => codes) ? 'ok' : 'no_response';
    });
  }

  /** A copy of what has been read so far. */
  record(cutShortBy: CutShort | null): ScanRecord {
    const record = this.liveRecord(cutShortBy);
    record.modules = record.modules.map((module) => ({
      ...module,
      values: module.values.map((value) => ({ ...value })),
    }));
    withholdUnconfirmed(this.assessmentInput(record));
    return record;
  }

  private liveRecord(cutShortBy: CutShort | null): ScanRecord {
    const modules = this.notebook.readings();
    return {
      startedAt: this.startedAt,
      finishedAt: this.now(),
      cutShortBy,
      firmware: this.adapter.firmware,
      protocol: this.session.requester.protocol,
      sendsLongRequests: this.sendsLongRequests(),
      vin: carVinOf(modules, this.vin?.vin ?? null),
      make: this.make,
      family: this.family?.key ?? null,
      modules,
      warningLamp: this.standard?.warningLamp ?? null,
      kmSinceCodesCleared: this.standard?.kmSinceCodesCleared ?? null,
    };
  }

  private assessmentInput(record: ScanRecord): AssessmentInput {
    // As if confirmed, so that the values which would then matter get their second read now.
    const typed = { ...this.input.typed, dashboardConfirmed: true };
    return assessmentInput(record, { typed, earlierScans: [], chosenVin: null });
  }

  private plan(): Plan {
    const { typedVin = null, typedMake = null, demoFamily } = this.input;
    const make = identifyMake(this.vin?.vin ?? typedVin, typedMake);
    this.make = make?.name ?? null;
    if (!demoFamily) this.listener.onMake(make);
    this.family = demoFamily ?? familyOf(make, this.session.bus.kind);
    const plan = planFor(this.family);
    this.session.requester.permit = plan.permit;
    for (const { address, role, requests } of plan.modules.filter(({ isUsual }) => isUsual)) {
      this.notebook.enter(address.replyId, role, requests.size ? 'no_response' : 'unsupported');
    }
    return plan;
  }

  private async visitModules(plan: Plan, step: StepName): Promise<void> {
    const confirm = (isLastCall: boolean): Promise<void> =>
      confirmValues(this.notebook, () => this.assessmentInput(this.liveRecord(null)), isLastCall);
    for (const module of plan.modules.filter((each) => each.step === step)) {
      await new ModuleVisit(module, {
        ...this.session,
        notebook: this.notebook,
        carVin: this.vin?.vin ?? null,
        faultStamps: this.family?.faultStamps,
        onLongRequest: (answer) => this.longRequestAnswers.push(answer),
      }).run();
      await confirm(false);
    }
    if (step === MODULE_STEPS.at(-1)) await confirm(true);
  }

  private sendsLongRequests(): boolean | null {
    const answers = this.longRequestAnswers;
    if (answers.some(({ kind }) => kind === 'positive')) return true;
    const refusals = answers.flatMap((answer) => (answer.kind === 'refused' ? [answer.code] : []));
    const allTooShort = refusals.length > 1 && refusals.every((code) => code === WRONG_LENGTH);
    return allTooShort ? false : this.session.bus.sendsLongRequests;
  }

  private async step(name: StepName, work: () => Promise<StepStatus>): Promise<void> {
    const report = (status: StepStatus): void => {
      this.steps = { ...this.steps, [name]: status };
      this.listener.onStep(this);
    };
    report('running');
    report(await work());
  }

  private now(): string {
    return new Date(this.adapter.clock.now()).toISOString();
  }
}
