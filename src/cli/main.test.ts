import { execFile, execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readPdf } from '../../test/readPdf';
import { findDemo } from '../simulator/demoCars';
import { SimulatedAdapter } from '../simulator/simulatedAdapter';

const folder = mkdtempSync(path.join(tmpdir(), 'odometer-checker-'));
const file = (name, content?) => {
  if (content !== undefined) writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
};
beforeAll(() => execFileSync(process.execPath, ['scripts/build-cli.mjs']));
afterAll(() => rmSync(folder, { recursive: true }));

function run(...args): Promise<any> {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['dist/cli/main.js', 'scan', '--lang', 'en', ...args],
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}
const json = async (...args) => JSON.parse((await run(...args, '--json')).stdout);

async function listening(onSocket) {
  const server = createServer(onSocket);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { server, address: `127.0.0.1:${(server.address() as any).port}` };
}

test('--json prints one object, with progress on standard error', async () => {
  const { stdout, stderr } = await run('--demo', 'cluster-lower', '--json');
  const result = JSON.parse(stdout);
  expect(result).toMatchObject({
    status: 'completed',
    vin: null,
    score: 0,
    band: 'significant',
    demo: true,
    findings: [{ type: 'cluster_lower', differenceKm: 60_000 }],
    troubleCodes: [],
  });
  expect(result.readings.map(({ module, status, km }) => [module, status, km])).toEqual([
    ['cluster', 'ok', 90_000],
    ['engine', 'ok', 150_000],
    ['transmission', 'no_response', null],
    ['abs', 'ok', 149_900],
    ['airbag', 'no_response', null],
  ]);
  expect(stderr).toMatch(/Ignition check +OK/);
});

test('prints a table and a PDF in Turkish, from a typed figure', async () => {
  const { stdout } = await run(
    '--demo',
    'egea-altered',
    '--dashboard',
    '118.500',
    '--lang',
    'tr',
    '--pdf',
    file('a.pdf'),
    '--business',
    'Yıldız Oto',
  );
  expect(stdout).toMatch(/Gösterge +118\.500.km +−123\.402.km +█+ +Elle girildi/);
  expect(readPdf(readFileSync(file('a.pdf')))[0].text).toMatch(
    /Yıldız Oto.*Kilometre Ön Tarama Raporu/,
  );
});

test('scans over TCP through a dropped connection, and the record replays to the same result', async () => {
  const adapter = new SimulatedAdapter(findDemo('civic-altered').car, {
    faults: [{ kind: 'link_drop', atCommand: 25, where: 0 }],
  });
  const { server, address } = await listening((socket) => {
    void adapter.connect({
      onData: (text) => socket.write(text, 'latin1'),
      onClose: () => socket.destroy(),
    });
    socket.on('data', (bytes) => void adapter.write(bytes.toString()));
  });
  const result = await json(
    '--tcp',
    address,
    '--record',
    file('log.json'),
    '--share-log',
    file('shared.json'),
  );
  server.close();
  expect(result).toMatchObject({
    status: 'completed',
    demo: false,
    vin: 'NLADEM0ZZZZ900072',
    findings: [{ differenceKm: 3250 }],
  });
  expect(await json('--replay', file('log.json'))).toEqual(result);
  expect(await json('--replay', file('shared.json'))).toMatchObject({
    vin: 'NLADEM0ZZZZ000001',
    findings: result.findings,
  });
});

test("replays the specification's script, also as Windows saves it", async () => {
  const script = '\uFEFF{\r\n"7e0:22f1a0": "62 F1 A0 01 D4 C0",\r\n"03": "430133000000"\r\n}\r\n';
  expect(
    await json('--replay', file('script.json', script), '--dashboard', '120,000'),
  ).toMatchObject({ demo: true, score: 100, troubleCodes: [{ code: 'P0133', status: 'active' }] });
});

test('--history holds a car against its earlier scans', async () => {
  await run('--demo', 'first-visit', '--history', file('history.json'));
  expect(
    (await json('--demo', 'second-visit', '--history', file('history.json'))).findings,
  ).toMatchObject([{ differenceKm: 40_000, witness: { record: 'earlier_scan' } }]);
});

test('an adapter that is not there is unreachable', async () => {
  const { server, address } = await listening(() => {});
  await new Promise((resolve) => server.close(resolve));
  expect(await json('--tcp', address)).toMatchObject({ error: 'adapter_unreachable' });
});

test.each([
  [['--demo', 'ignition-off'], 'ignition_off', /Turn the ignition on/],
  [['--demo', 'moving'], 'vehicle_moving', /Park the car/],
  [[], 'bad_arguments', /exactly one/],
  [['--demo', 'constructor'], 'bad_arguments', /Choose from: golf/],
  [['--tcp', 'nowhere'], 'bad_arguments', /HOST:PORT/],
  [
    ['--demo', 'golf', '--dashboard', '120.5'],
    'bad_arguments',
    /--dashboard: That could be a decimal/,
  ],
  [['--demo', 'golf', '--nonsense'], 'bad_arguments', /unknown option/],
  [['--demo', 'golf', '--pdf', file('missing/a.pdf')], 'cannot_write', /Could not write/],
  [['--replay', file('absent.json')], 'bad_file', /Could not read/],
  [['--replay', file('list.json', '[1]')], 'bad_file', /neither a scan log/],
  [
    ['--replay', file('steering.json', '{"730:22F1A0":"62F1A001D4C0"}')],
    'bad_file',
    /neither a scan log/,
  ],
  [['--replay', file('big.json', ' '.repeat(5_000_001))], 'bad_file', /larger than the limit/],
  [
    ['--replay', file('same.json', '{}'), '--record', file('same.json')],
    'bad_arguments',
    /named twice/,
  ],
  [['--demo', 'golf', '--history', file('other.json', '{}')], 'bad_file', /left as it is/],
])('case %# exits 1 with its cause', async (args, error, message) => {
  const { code, stdout, stderr } = await run(...args, '--json');
  expect([code, JSON.parse(stdout).error]).toEqual([1, error]);
  expect(stderr).toMatch(message);
  expect(existsSync(file('missing'))).toBe(false);
});
