// npm run test:faults: 10,000 seeded scans with faults, on a virtual clock.
import { faultTrial } from '../src/simulator/testing/faultTrials';

const SCANS = 10_000;

async function main() {
  let failed = 0;
  let longestMs = 0;
  for (let seed = 0; seed < SCANS; seed++) {
    const { setup, wrong, overran, unrecovered, ms } = await faultTrial(seed);
    longestMs = Math.max(longestMs, ms);
    if (!wrong.length && !overran && !unrecovered.length) continue;
    failed++;
    console.log(JSON.stringify({ setup, wrong, overran, unrecovered }));
  }
  console.log(`The longest simulated scan took ${(longestMs / 1000).toFixed(1)} s.`);
  console.log(`${SCANS - failed} passed, ${failed} failed`);
  if (failed) process.exitCode = 1;
}

void main();
