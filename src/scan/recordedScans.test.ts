import { readdirSync, readFileSync } from 'node:fs';

import { ReplayAdapter } from '../simulator/replay';
import { scanOver } from '../simulator/testing/scanSimulated';
import { scanLogSchema } from './scanLog';

// For each log in test/logs: the km that each module must give.
const EXPECTED = {
  'simulated-ford-focus.json': {
    cluster: 164_300,
    engine: 164_300,
    abs: 71_850,
    airbag: 164_292,
    body: 164_300,
  },
};

test.each(readdirSync('test/logs'))('%s replays to its known mileages', async (name) => {
  const log = scanLogSchema.parse(JSON.parse(readFileSync(`test/logs/${name}`, 'utf8')));
  const { assessment } = await scanOver((clock) => new ReplayAdapter(log, clock), {
    typedMake: log.make,
  });
  expect(Object.fromEntries(assessment.readings.map(({ role, km }) => [role, km]))).toEqual(
    EXPECTED[name],
  );
});
