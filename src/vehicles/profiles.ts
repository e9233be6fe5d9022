import type { ModuleAddress } from '../obd/target';
import profileFile from './profiles.json';
import { profileFileSchema, type Family, type Layout, type ModuleRole } from './profileSchema';

export const { standardRows, families } = profileFileSchema.parse(profileFile);

export interface KnownModule {
  role: ModuleRole;
  address: ModuleAddress;
  /** Listed among the family's main modules. The others exist on only some of its cars. */
  isUsual: boolean;
  /** Each mileage request with its variants, in the order of the file. */
  requests: Map<string, Layout[]>;
}

export function groupByRequest(rows: Layout[]): Map<string, Layout[]> {
  const groups = new Map<string, Layout[]>();
  for (const row of rows) groups.set(row.requestHex, [...(groups.get(row.requestHex) ?? []), row]);
  return groups;
}

/** Every module of a family that has an address, with or without a mileage request. */
export function modulesOf(family: Family): KnownModule[] {
  const modules = new Map<string, KnownModule>();
  for (const entry of [...family.addresses, ...family.rows]) {
    const { module: role, requestHeader, replyId, extendedAddress } = entry;
    if (modules.has(replyId)) continue;
    modules.set(replyId, {
      role,
      address: { requestHeader, replyId, extendedAddress },
      isUsual: family.addresses.includes(entry),
      requests: groupByRequest(family.rows.filter((row) => row.replyId === replyId)),
    });
  }
  return [...modules.values()];
}

export function isKnownReplyId(id: string): boolean {
  return families.flatMap(modulesOf).some(({ address }) => address.replyId === id);
}
