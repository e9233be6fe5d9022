import fc from 'fast-check';

import { PASSING_FAULTS } from '../simulator/faults';
import { randomCar } from '../simulator/testing/randomCars';
import { scanSimulated } from '../simulator/testing/scanSimulated';
import { families } from '../vehicles/profiles';
import { assertAllowed, ForbiddenRequest } from './safety';

const ENGINE = { requestHeader: '7E0', replyId: '7E8' };
const STEERING = { requestHeader: '712', replyId: '77C' };

test.each([
  ['a diagnostic session', ENGINE, '1003'],
  ['clearing codes', 'broadcast', '04'],
  ['a write', ENGINE, '2E2203000001'],
  ['a read from the steering', STEERING, '22F190'],
])('refuses %s even if a profile listed it', (_, target: any, request) => {
  const permit = {
    requests: [{ target, request }],
    modules: [STEERING, ENGINE],
    faultRecords: true,
  };
  expect(() => assertAllowed(target, request, permit)).toThrow(ForbiddenRequest);
});

test('refuses a read that is not listed for that module', () => {
  const permit = {
    requests: [{ target: ENGINE, request: '22295A' }],
    modules: [ENGINE],
    faultRecords: false,
  };
  expect(() => assertAllowed(ENGINE, '22295A', permit)).not.toThrow();
  expect(() => assertAllowed(ENGINE, '22295B', permit)).toThrow(ForbiddenRequest);
  expect(() => assertAllowed(ENGINE, '1906013300FF', permit)).toThrow(ForbiddenRequest);
  expect(() => assertAllowed('broadcast', '22295A', permit)).toThrow(ForbiddenRequest);
});

test("no scan, with or without a fault, puts a request on the bus that its family's profile does not list", async () => {
  const BROADCASTS = [
    '0100',
    '010020',
    '0120',
    '01A0',
    '0900',
    '0101',
    '010D',
    '0131',
    '01A6',
    '0902',
    '0917',
    '03',
    '07',
    '0A',
  ];
  const kinds = PASSING_FAULTS.filter((kind) => kind !== 'silent_restart');
  const fault = fc.record({
    kind: fc.constantFrom(...kinds),
    atCommand: fc.integer({ min: 1, max: 70 }),
    where: fc.nat(99).map((n) => n / 100),
  });
  await fc.assert(
    fc.asyncProperty(fc.nat(100_000), fc.array(fault, { maxLength: 2 }), async (seed, faults) => {
      const { car, family: key } = randomCar(seed);
      const { rows, addresses } = families.find((family) => family.key === key);
      const nameOf = (at) => [at.requestHeader, at.extendedAddress].filter(Boolean).join('+');
      const isListed = ({ to, request }) => {
        if (['7DF', '18DB33F1'].includes(to)) return BROADCASTS.includes(request);
        if (request === '22F190' && ['7E0', '18DA10F1'].includes(to)) return true;
        const isDiagnostic =
          ['22F190', '190209'].includes(request) || (key === 'vw' && /^1906.{6}FF$/.test(request));
        return [...rows, ...addresses].some(
          (at: any) => nameOf(at) === to && (isDiagnostic || at.requestHex === request),
        );
      };
      const { transport } = await scanSimulated({ car, faults });
      expect(transport.chip.sent.length).toBeGreaterThan(0);
      expect(transport.chip.sent.filter((sent) => !isListed(sent))).toEqual([]);
    }),
  );
});
