import { assess } from '../assessment/assess';
import { NOTHING_TYPED } from '../assessment/assessment';
import { faultTrial } from '../simulator/testing/faultTrials';
import { randomCar } from '../simulator/testing/randomCars';
import { scanSimulated } from '../simulator/testing/scanSimulated';
import { assessmentInput } from './scanRecord';

const seeds = (count) => Array.from({ length: count }, (_, seed) => seed);

test('none of 1,200 honest cars gets a finding, with the dashboard figure typed or not', async () => {
  const accused = [];
  for (const seed of seeds(1200)) {
    const { car, dashboardKm } = randomCar(seed);
    const { assessment } = await scanSimulated(
      { car },
      { typed: { dashboard: seed % 3 ? dashboardKm : null } },
    );
    if (assessment.findings.length) accused.push({ seed, findings: assessment.findings });
  }
  expect(accused).toEqual([]);
});

test('the same cars with a lowered dashboard are found wherever a witness survives', async () => {
  const missed = [];
  let witnessed = 0;
  for (const seed of seeds(1200)) {
    const { car, dashboardKm, witnesses } = randomCar(seed, { lowered: true });
    const allowance = (kind) => (kind === 'counter' ? Math.max(100, dashboardKm * 0.05) : 100);
    if (!witnesses.some(({ km, kind }) => km > dashboardKm + allowance(kind))) continue;
    witnessed++;
    const { record } = await scanSimulated({ car }, { typed: { dashboard: dashboardKm } });
    // The user answers the miles question where a ratio near 1.6 raises it.
    const typed = { ...NOTHING_TYPED, dashboard: dashboardKm, dashboardUnit: 'km' as const };
    const { findings } = assess(
      assessmentInput(record, { typed, earlierScans: [], chosenVin: null }),
    );
    if (findings[0]?.type !== 'cluster_lower') missed.push(seed);
  }
  expect(witnessed).toBeGreaterThan(900);
  expect(missed).toEqual([]);
});

test('400 scans with seeded faults show nothing wrong, end in time and recover', async () => {
  const troubles = [];
  for (const seed of seeds(400)) {
    const { setup, wrong, overran, unrecovered } = await faultTrial(seed);
    if (wrong.length || overran || unrecovered.length)
      troubles.push({ setup, wrong, overran, unrecovered });
  }
  expect(troubles).toEqual([]);
});
