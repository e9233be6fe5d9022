import { buildCar } from '../simulator/buildCar';
import { findDemo } from '../simulator/demoCars';
import { carFromScript } from '../simulator/script';
import { factsOf } from '../simulator/testing/faultTrials';
import { scanSimulated } from '../simulator/testing/scanSimulated';
import { readVinOnly } from './identify';

const FORD = 'NM0DEM0ZZZZ900021';
const moduleOf = ({ record }, role) => record.modules.find((module) => module.role === role);
const statuses = ({ record }) =>
  Object.fromEntries(record.modules.map(({ role, status }) => [role, status]));
const ford = (modules, more = {}) => ({ car: buildCar({ vin: FORD, modules, ...more }) });
const types = ({ assessment }) => assessment.findings.map(({ type }) => type);

/** A module that gives these answers in turn. */
function answerInTurn(car, replyId, request, answers) {
  let turn = 0;
  const module = car.modules.find(({ address }) => address.replyId === replyId);
  Object.defineProperty(module.answers, request, { get: () => answers[turn++ % answers.length] });
}

test('reports each step in order, and reads the slow module', async () => {
  const scan = await scanSimulated('focus');
  const running = scan.events
    .map(({ steps = {} }) => Object.keys(steps).find((name) => steps[name] === 'running'))
    .filter(Boolean);
  expect(running).toEqual([
    'ignition',
    'vin',
    'engine',
    'transmission',
    'cluster',
    'abs',
    'airbag',
    'other',
    'codes',
  ]);
  expect(scan.events.at(-1).steps).toMatchObject({
    transmission: 'no_response',
    airbag: 'ok',
    codes: 'ok',
  });
  expect(moduleOf(scan, 'airbag').values[0].km).toBe(143_202);
  expect(scan.record).toMatchObject({ vin: FORD, make: 'Ford', cutShortBy: null, protocol: 6 });
});

test('tells refused, silent and no-value modules apart', async () => {
  const scan = await scanSimulated(
    ford({ cluster: { km: 5000 }, engine: { km: 'no_value' }, abs: {} }),
  );
  expect(statuses(scan)).toMatchObject({
    cluster: 'ok',
    engine: 'ok',
    abs: 'unsupported',
    airbag: 'no_response',
  });
  expect(scan.assessment.band).toBe('insufficient');
});

test('reads a slow module that ignores its first request', async () => {
  const scan = await scanSimulated(
    ford({
      engine: {},
      cluster: { km: 5000, isSlow: true, ignoresUnknown: true, values: { '22404C': null } },
    }),
  );
  expect(moduleOf(scan, 'cluster').values).toMatchObject([{ request: '22DD01', km: 5000 }]);
});

test.each([
  ['ignition-off', 'ignition_off'],
  ['moving', 'vehicle_moving'],
])('does not start on the car %s', async (demo, error) => {
  const scan = await scanSimulated(demo);
  expect(scan).toMatchObject({ kind: 'failed', error });
  expect(scan.transport.chip.sent.filter(({ request }) => !request.startsWith('01'))).toEqual([]);
});

test('reads the VIN and codes over K-line, and sends nothing of a make', async () => {
  const scan = await scanSimulated('k-line');
  expect(scan.record).toMatchObject({
    vin: 'W0LDEM0ZZZZ900095',
    protocol: 5,
    family: null,
    warningLamp: true,
  });
  expect(moduleOf(scan, 'engine').codes).toEqual([{ code: 'P0170', status: 'active' }]);
});

test.each([7, 8, 9])('reaches 11-bit modules from OBD protocol %s', async (protocol) => {
  const scan = await scanSimulated(
    ford({ cluster: { km: 5000 }, engine: { km: 5000 } }, { protocol }),
  );
  expect([
    scan.record.protocol,
    scan.assessment.score,
    scan.record.modules.filter(({ role }) => role === 'engine').length,
  ]).toEqual([protocol, 100, 1]);
});

test("falls back to the engine's own VIN, then to the typed make", async () => {
  const { car } = ford({ cluster: { km: 5000 }, engine: { km: 5000 } });
  const engine = car.modules.find(({ isObd }) => isObd);
  delete engine.answers['0902'];
  expect((await scanSimulated({ car })).record).toMatchObject({ vin: FORD, family: 'ford' });
  delete engine.answers['22F190'];
  expect((await scanSimulated({ car })).record.family).toBeNull();
  expect((await scanSimulated({ car }, { typedMake: 'ford' })).assessment.score).toBe(100);
});

describe('a value that would cause a finding', () => {
  const scanWithAbs = (answers) => {
    const { car } = ford({ cluster: { km: 120_000 }, engine: { km: 120_000 }, abs: { km: 1 } });
    answerInTurn(
      car,
      '768',
      '22DD01',
      answers.map((hex) => `62DD01${hex}`),
    );
    return scanSimulated({ car });
  };

  test('is not used when its reads differ', async () => {
    const scan = await scanWithAbs(['0249F0', '030D40']);
    expect([types(scan), scan.assessment.openPoints]).toEqual([[], ['unconfirmed_above']]);
  });

  test('gives way to two later reads that agree', async () => {
    expect(moduleOf(await scanWithAbs(['0249F0', '01D4C0', '01D4C0']), 'abs').values).toMatchObject(
      [{ km: 120_000, reads: 'confirmed' }],
    );
  });

  test('is withheld wherever the link drops before its second read', async () => {
    for (let atCommand = 20; atCommand < 80; atCommand++) {
      const scan = await scanSimulated('focus-altered', {
        faults: [{ kind: 'link_gone', atCommand, where: 0 }],
      });
      const absReads = scan.log.filter(({ reply }) => reply.startsWith('7680662DD01')).length;
      expect(types(scan)).toEqual(absReads >= 2 ? ['cluster_lower'] : []);
    }
  });
});

test('a Passat whose ABS remembers 187,400 km names that record', async () => {
  expect((await scanSimulated('passat')).assessment.findings).toMatchObject([
    {
      type: 'cluster_lower',
      differenceKm: 89_400,
      against: { role: 'abs', record: 'tyre_pressure_event', km: 187_400 },
    },
  ]);
});

test("a Focus with another car's ABS has one outlier, with replaced first", async () => {
  expect((await scanSimulated('focus-abs')).assessment.findings).toMatchObject([
    {
      type: 'single_outlier',
      subject: { role: 'abs' },
      reasons: ['module_replaced', 'odometer_change', 'coarse_steps'],
    },
    { type: 'different_vin', role: 'abs' },
  ]);
});

test('an Egea with a silent cluster is compared through the typed figure', async () => {
  expect((await scanSimulated('egea-altered')).assessment.openPoints).toEqual([
    'dashboard_not_compared',
  ]);
  expect(
    (await scanSimulated('egea-altered', { typed: { dashboard: 118_500 } })).assessment.findings,
  ).toMatchObject([{ differenceKm: 123_402 }]);
});

test('groups codes by module, once each, and tells none from not read', async () => {
  const scan = await scanSimulated('faults');
  expect(moduleOf(scan, 'engine').codes.map(({ code, status }) => `${code} ${status}`)).toEqual([
    'P2002 active',
    'P0401 permanent',
    'P0299 pending',
  ]);
  expect([moduleOf(scan, 'airbag').codes, moduleOf(scan, 'cluster').codes]).toEqual([
    [{ code: 'B0020', status: 'stored' }],
    [],
  ]);
  expect(scan.record).toMatchObject({ warningLamp: true, kmSinceCodesCleared: 42 });
  expect(moduleOf(await scanSimulated('focus'), 'transmission').codes).toBeNull();
});

test('asks for the stamps of at most ten faults per module', async () => {
  const codes = Array.from({ length: 14 }, (_, index) => ({
    code: `C00${10 + index}`,
    status: 'stored' as const,
    stampKm: 1000,
  }));
  const abs = moduleOf(
    await scanSimulated({
      car: buildCar({ vin: 'WVWDEM0ZZZZ900011', modules: { engine: {}, abs: { codes } } }),
    }),
    'abs',
  );
  expect([abs.codes.length, abs.values.length]).toEqual([14, 10]);
});

test("a second-hand engine unit does not give the report its donor's VIN", async () => {
  const scan = await scanSimulated(
    ford({ cluster: {}, abs: {}, engine: { vin: 'WF0DEM0ZZZZ900023' } }),
  );
  expect([scan.record.vin, scan.assessment.findings]).toMatchObject([
    FORD,
    [{ type: 'different_vin', role: 'engine' }],
  ]);
});

test('finds a slow module that answers only its last mileage request and its VIN', async () => {
  const abs = { km: 190_000, isSlow: true, ignoresUnknown: true };
  const car = buildCar({
    vin: 'WVWDEM0ZZZZ900011',
    modules: { cluster: { km: 150_000 }, engine: {}, abs },
  });
  expect(types(await scanSimulated({ car }))).toEqual(['cluster_lower']);
});

test('does not start while the speed cannot be made out', async () => {
  const faults = Array.from({ length: 12 }, () => ({
    kind: 'buffer_full',
    atCommand: 13,
    where: 0.2,
  }));
  expect(await scanSimulated('moving', { faults })).toMatchObject({
    kind: 'failed',
    error: 'adapter_fault',
  });
});

test.each([{ lacks: ['ATCRA$', 'ATCF', 'ATAR'] }, { keepsFilter: true }])(
  'reads every module through a clone with %j',
  async (quirks) => {
    expect(factsOf((await scanSimulated('faults', { quirks })).record)).toEqual(
      factsOf((await scanSimulated('faults')).record),
    );
  },
);

test('names a clone that sends only two bytes, and no good adapter', async () => {
  expect((await scanSimulated('clone')).record.sendsLongRequests).toBe(false);
  expect((await scanSimulated(ford({ engine: {} }))).record.sendsLongRequests).toBe(true);
});

test('leaves an adapter without ATTP searching again', async () => {
  expect(
    (await scanSimulated('focus', { quirks: { lacks: ['ATTP'] } })).transport.chip.savedProtocol,
  ).toBe(0);
});

test("replays the specification's script, with the stand-in identifier at any module's header", async () => {
  const scan = await scanSimulated(
    carFromScript({
      '7E0:22F1A0': '62F1A001D4C0',
      '714:22F1A0': '62F1A0015F90',
      '03': '430133000000',
    }),
  );
  expect(scan.assessment.findings).toMatchObject([{ type: 'cluster_lower', differenceKm: 30_000 }]);
  expect(moduleOf(scan, 'engine').codes).toEqual([{ code: 'P0133', status: 'active' }]);
});

describe('interruptions', () => {
  const dropAtAbs = (forMs) => {
    let hasDropped = false;
    const onEvent = (event, transport) => {
      if (hasDropped || event.steps?.abs !== 'running') return;
      hasDropped = true;
      transport.dropLink(forMs);
    };
    return scanSimulated('focus', { onEvent });
  };

  test('a link that returns within 20 s resumes where the scan stopped', async () => {
    const scan = await dropAtAbs(18_000);
    expect(scan.events.filter(({ type }) => type === 'link').map(({ state }) => state)).toEqual([
      'reconnecting',
      'restored',
    ]);
    expect([scan.record.cutShortBy, scan.assessment.readings.length]).toEqual([null, 5]);
    expect(scan.transport.chip.sent.filter(({ request }) => request === '0902')).toHaveLength(1);
  });

  test('a link that stays away leaves a partial scan after 20 s', async () => {
    const scan = await dropAtAbs(21_000);
    expect(scan.record.cutShortBy).toBe('link_lost');
    expect(statuses(scan)).toMatchObject({ cluster: 'ok', abs: 'no_response' });
  });

  test('the scan ends at 180 s with what it has', async () => {
    const faults = Array.from({ length: 40 }, () => ({
      kind: 'endless_wait',
      atCommand: 36,
      where: 0,
    }));
    const scan = await scanSimulated('golf', { faults });
    expect([scan.ms, scan.record.cutShortBy, statuses(scan).engine]).toEqual([
      180_000,
      'time_limit',
      'ok',
    ]);
  });

  test('cancel discards the scan, and the adapter serves the next request', async () => {
    const controller = new AbortController();
    const scan = await scanSimulated('focus', {
      signal: controller.signal,
      onEvent: ({ steps }) => steps?.abs === 'running' && controller.abort(),
    });
    expect(scan.kind).toBe('cancelled');
    expect(await scan.clock.run(readVinOnly(scan.adapter))).toEqual({ vin: FORD, stoppedBy: null });
  });
});

test.each([
  ['golf', 'passat'],
  ['focus', 'focus-altered'],
  ['egea', 'egea-altered'],
  ['clio', 'megane-altered'],
  ['corolla', 'corolla-altered'],
  ['i20', 'i20-altered'],
  ['civic', 'civic-altered'],
  ['bmw', 'bmw-altered'],
  ['qashqai', 'qashqai-altered'],
])('the demo car %s is clean and %s is found', async (...names) => {
  const [honest, altered] = await Promise.all(
    names.map((name: any) =>
      scanSimulated(name, { typed: { dashboard: findDemo(name).dashboardKm ?? null } }),
    ),
  );
  expect([honest.assessment.score, honest.assessment.openPoints, types(altered)]).toEqual([
    100,
    [],
    ['cluster_lower'],
  ]);
});
