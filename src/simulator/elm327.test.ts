import { findDemo } from './demoCars';
import { Elm327 } from './elm327';

const REACH_CLUSTER = ['ATSH714', 'ATCRA77E', 'ATFCSH714', 'ATFCSD300000', 'ATFCSM1'];

function after(commands, last) {
  const chip = new Elm327(findDemo('golf').car);
  for (const command of ['ATS0', 'ATH1', 'ATTP6', ...commands])
    expect(chip.run(command).lines).toEqual(['OK']);
  return chip.run(last);
}

test('a wrong filter hears nothing', () => {
  expect(after(['ATSH714'], '222203').lines).toEqual(['NO DATA']);
  expect(after(['ATSH714', 'ATCRA77D'], '222203').lines).toEqual(['NO DATA']);
  expect(after(REACH_CLUSTER, '222203').lines).toEqual(['77E06622203020D78']);
});

test('wrong flow control yields one frame, and its mode needs a header and data first', () => {
  expect(after(['ATSH714', 'ATCRA77E'], '22F190').lines).toHaveLength(1);
  expect(after(REACH_CLUSTER, '22F190').lines).toHaveLength(3);
  expect(after([], 'ATFCSM1').lines).toEqual(['?']);
});

test('settings persist, so a broadcast after a module goes unheard', () => {
  expect(after([...REACH_CLUSTER, 'ATSH7DF'], '0100').lines).toEqual(['NO DATA']);
});

test('time follows the model', () => {
  expect(after(['ATAT0', ...REACH_CLUSTER], '22F190').busyMs).toBe(40 + 2 * 15 + 200);
  expect(after(REACH_CLUSTER, '22F190').busyMs).toBe(40 + 2 * 15 + 120);
  expect(after(REACH_CLUSTER, '22F1901').busyMs).toBe(40 + 2 * 15);
  expect(after(['ATSP0'], '0100').busyMs).toBe(2000 + 40 + 120);
  expect([after([], 'ATZ').busyMs, after([], 'ATWS').busyMs]).toEqual([900, 30]);
});

test('adaptive timing misses the slow module', () => {
  const airbag = ['ATSH715', 'ATCRA77F', 'ATSTFF'];
  expect(after(airbag, '190209').lines).toEqual(['NO DATA']);
  expect(after([...airbag, 'ATAT0'], '190209').lines).toEqual(['77F035902FF']);
});
