import type { Witness } from '../../assessment/assessment';
import type { Locale } from '../../i18n/locale';
import type { ModuleReading } from '../../vehicles/moduleReading';
import { fromKm, type Unit } from '../../vehicles/units';

export function formatDistance(km: number, { number, t }: Locale, unit: Unit): string {
  // A no-break space keeps a figure with its unit.
  return `${number(fromKm(km, unit))}\u00A0${t(`app.unit.${unit}`)}`;
}

type Source = Pick<Witness, 'moduleId' | 'role' | 'record'> & { stands?: string };

/** The names and figures that every part of a report is written with. */
export class Wording {
  readonly t: Locale['t'];

  constructor(
    readonly locale: Locale,
    private readonly unit: Unit,
    private readonly modules: ModuleReading[],
  ) {
    this.t = locale.t;
  }

  distance(km: number): string {
    return formatDistance(km, this.locale, this.unit);
  }

  /** With its id where the role alone does not tell it from another. */
  moduleName({ id, role }: Pick<ModuleReading, 'id' | 'role'>): string {
    const isOneOfSeveral =
      role === 'other' || this.modules.filter((m) => m.role === role).length > 1;
    return this.t(`report.module.${role}`) + (isOneOfSeveral ? ` (${id})` : '');
  }

  sourceName(source: Source): string {
    const { moduleId: id, role } = source;
    if (id && role && source.stands !== 'record') return this.moduleName({ id, role });
    return this.t(`report.module.${nameKey(source)}`);
  }

  inSentence(source: Source): string {
    return this.t(`report.inSentence.${nameKey(source)}`);
  }

  record({ record, date }: Pick<Witness, 'record' | 'date'>): string {
    return this.t(`report.record.${record}`, { date: date ? this.locale.date(date) : '' });
  }
}

function nameKey({
  role,
  record,
  stands,
}: Source): ModuleReading['role'] | 'clusterRecord' | 'earlier_scan' | 'inspection' {
  if (role === null) return record === 'inspection' ? 'inspection' : 'earlier_scan';
  return stands === 'record' ? 'clusterRecord' : role;
}
