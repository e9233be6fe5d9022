import { parseReply } from '../../src/obd/answers';
import { valuesBySender } from '../../src/scan/standardServices';
import { families, groupByRequest, modulesOf, standardRows } from '../../src/vehicles/profiles';

function route({ family, send, ext, request }): any {
  if (send === 'broadcast')
    return { target: 'broadcast', variants: groupByRequest(standardRows).get(request) };
  const module = families
    .filter(({ key }) => key === family)
    .flatMap(modulesOf)
    .find(
      ({ address }) => address.requestHeader === send && (address.extendedAddress ?? null) === ext,
    );
  return { target: module?.address, variants: module?.requests.get(request) };
}

/** Runs one logged reply through the parser and the profiles. Returns what is wrong, if anything. */
export function checkReply(row): string[] {
  const { target, variants } = route(row);
  if (!variants) return ['no profile row for this request'];
  const { answers } = parseReply(row.reply, row.request, target, row.bus);
  const values = valuesBySender(answers, variants);

  return [...new Set([...values.keys(), ...Object.keys(row.expected)])].flatMap((id) => {
    const value = values.get(id);
    const expected = row.expected[id] ?? { km: null };
    const km = value && !value.otherOrder ? value.km : null;
    const isRight =
      expected.km === null
        ? km === null && Boolean(value?.otherOrder) === Boolean(expected.ambiguous)
        : km !== null && Math.abs(km - expected.km) <= 1 && value?.kind === expected.kind;
    return isRight
      ? []
      : [`${id}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(value)}`];
  });
}
