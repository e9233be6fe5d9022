import { mergeCodes, type TroubleCode } from '../obd/troubleCodes';
import type { MileageValue, ModuleReading } from '../vehicles/moduleReading';
import { MAIN_ROLES, MODULE_ROLES, type ModuleRole } from '../vehicles/profileSchema';

export type Reread = () => Promise<MileageValue | null>;

function holdsMileage({ values }: ModuleReading): boolean {
  return values.some(({ isStandard, kind }) => !isStandard || kind === 'odometer');
}

/**
 * A unit may answer standard requests on one id and its maker's on another (BMW: 7E8 and 612).
 * An id with no mileage of its own joins the other, so that a report lists one engine.
 */
function joinTwins(modules: ModuleReading[]): ModuleReading[] {
  const rank = (module: ModuleReading): number =>
    Number(holdsMileage(module)) * 2 + Number(module.status !== 'no_response');
  const joined: ModuleReading[] = [];
  for (const module of [...modules].sort((a, b) => rank(b) - rank(a))) {
    const twin = joined.find(({ role }) => role === module.role && role !== 'other');
    if (!twin || holdsMileage(module)) {
      joined.push({ ...module });
      continue;
    }
    twin.values = [...twin.values, ...module.values];
    twin.vin ??= module.vin;
    if (module.status === 'ok') twin.status = 'ok';
    if (module.codes) twin.codes = mergeCodes([...(twin.codes ?? []), ...module.codes]);
  }
  return joined;
}

/** What the modules have said so far in one scan. */
export class Notebook {
  private readonly modules = new Map<string, ModuleReading>();
  private readonly rereads = new Map<MileageValue, Reread>();

  constructor(private readonly now: () => string) {}

  /** Finds the module, or enters it as one that has said nothing yet. */
  enter(
    id: string,
    role: ModuleRole,
    status: ModuleReading['status'] = 'unsupported',
  ): ModuleReading {
    const module = this.modules.get(id) ?? this.blank(id, role, status);
    this.modules.set(id, module);
    return module;
  }

  addValue(module: ModuleReading, value: MileageValue, reread: Reread): void {
    module.values.push(value);
    module.status = 'ok';
    module.readAt = this.now();
    this.rereads.set(value, reread);
  }

  addCodes(module: ModuleReading, codes: TroubleCode[]): void {
    module.codes = mergeCodes([...(module.codes ?? []), ...codes]);
  }

  reread(value: MileageValue): Promise<MileageValue | null> {
    return this.rereads.get(value)?.() ?? Promise.resolve(null);
  }

  /** One reading per module, the main ones always among them. The values are the notebook's own. */
  readings(): ModuleReading[] {
    const modules = joinTwins([...this.modules.values()]);
    const missing = MAIN_ROLES.filter((main) => !modules.some(({ role }) => role === main));
    return [...modules, ...missing.map((role) => this.blank(role, role, 'unsupported'))].sort(
      (a, b) =>
        MODULE_ROLES.indexOf(a.role) - MODULE_ROLES.indexOf(b.role) || a.id.localeCompare(b.id),
    );
  }

  private blank(id: string, role: ModuleRole, status: ModuleReading['status']): ModuleReading {
    return {
      id,
      role,
      status,
      failure: null,
      values: [],
      vin: null,
      codes: null,
      readAt: this.now(),
    };
  }
}
