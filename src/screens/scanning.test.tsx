import { act, fireEvent, screen } from '@testing-library/react-native';
import { toast } from 'burnt';
import { useKeepAwake } from 'expo-keep-awake';

import { radio } from '../../test/app/fakeRadio';
import {
  button,
  field,
  pair,
  plugIn,
  relaunch,
  scan,
  sees,
  setup,
  tab,
  tap,
  type,
  wait,
} from '../../test/app/setup';
import { disk } from '../../test/fakes/sqlite';

const count = (table) => disk.database.exec(`SELECT count(*) FROM ${table}`)[0].values[0][0];

test('the search ends after 15 s, and a retry lists adapters with their signal', async () => {
  await setup({ radioState: 'unasked' });
  await tap('Connect an adapter');
  await wait(14_000);
  expect(screen.queryByText('No device found')).toBeNull();
  await wait(1500);
  expect(screen.getByText('No device found')).toBeVisible();

  plugIn('focus');
  radio.nearby.push({
    device: { id: 'earbuds', name: 'Earbuds', rssiDbm: -90, looksLikeAdapter: false },
  });
  await tap('Retry');
  expect(await sees('Strong signal · -58 dBm')).toBeVisible();
  expect(screen.queryByText('Earbuds')).toBeNull();
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Show all devices' }));
  await tap(/Earbuds/);
  expect(await sees('Could not reach the adapter')).toBeVisible();
});

test('Bluetooth that is off gets its prompt', async () => {
  await setup({ radioState: 'off' });
  await tap('Turn on Bluetooth');
  expect(radio.openSettings).toHaveBeenCalledWith('off');
  await act(async () => radio.setState('ready'));
  expect(screen.queryByText('Turn on Bluetooth')).toBeNull();
});

test('the preferred adapter reconnects by itself until it is forgotten', async () => {
  await setup();
  const adapter = await pair('focus');
  await act(async () => adapter.dropLink(8000));
  expect(button('Start scan')).toBeDisabled();
  expect(await sees('Connected')).toBeVisible();
  await relaunch();
  expect(await sees('Connected')).toBeVisible();

  await tab('Profile');
  await tap('Forget');
  await tab('Scan');
  await wait(20_000);
  expect(screen.getByText('Disconnected')).toBeVisible();
});

test('Read VIN fills the field, and the form says what to expect of that make', async () => {
  await setup();
  await pair('egea');
  await tap('Read VIN');
  expect(await sees('Fiat: we expect a mileage from')).toBeVisible();
  expect(field('VIN')).toHaveDisplayValue('NM4DEM0ZZZZ900031');
  expect(screen.getByText(/The dashboard may not answer/)).toBeVisible();
});

test('a typed VIN that differs prompts a choice, and the report keeps both', async () => {
  await setup();
  await pair('civic');
  await type('VIN', 'nla dem0 zzzz 900077');
  await tap('Start scan');
  await tap('Typed: NLADEM0ZZZZ900077');
  await sees('VIN as read');
  for (const vin of ['NLADEM0ZZZZ900077', 'NLADEM0ZZZZ900071'])
    expect(screen.getByText(vin)).toBeVisible();

  await tap('Back');
  await type('VIN', 'NLADEM0ZZZZ900078');
  await tap('Read VIN');
  await tap('The car’s: NLADEM0ZZZZ900071');
  await scan();
  expect([screen.getByText('NLADEM0ZZZZ900078'), screen.queryByText('The VINs differ')]).toEqual([
    expect.anything(),
    null,
  ]);
});

test('with the ignition off the scan does not start, and a retry works', async () => {
  await setup();
  const adapter = await pair('ignition-off');
  await type('Plate', '06 abc 42');
  await tap('Start scan');
  expect(await sees('Turn the ignition on')).toBeVisible();
  adapter.chip.car.ignitionOn = true;
  await tap('Retry');
  expect(await sees('06 ABC 42')).toBeVisible();
});

test('a double tap starts one scan, with the screen kept awake', async () => {
  await setup();
  const adapter = await pair('civic');
  const start = button('Start scan');
  await act(async () => {
    start.props.onClick({ nativeEvent: {} });
    start.props.onClick({ nativeEvent: {} });
  });
  await sees('Mileage by module');
  expect(useKeepAwake).toHaveBeenCalled();
  expect([
    count('scans'),
    adapter.chip.sent.filter(({ request }) => request === '0902').length,
  ]).toEqual([1, 1]);
  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ title: 'Report saved' }));
});

test('cancel asks first, then discards the scan and keeps the form', async () => {
  await setup();
  await pair('golf');
  await type('Plate', '34 AB 101');
  await tap('Start scan');
  await wait(6000);
  await tap('Cancel scan');
  await tap('Keep scanning');
  await tap('Cancel scan');
  await tap('Cancel and discard');
  await wait(30_000);
  expect([count('scans'), count('unsaved_scans')]).toEqual([0, 0]);
  expect(field('Plate')).toHaveDisplayValue('34 AB 101');
  expect(button('Start scan')).toBeEnabled();
});

test('a full disk keeps the scan on screen until a retry saves it', async () => {
  await setup();
  await pair('passat');
  disk.setFull(true);
  await tap('Start scan');
  expect(await sees('The report could not be saved')).toBeVisible();
  expect(count('vehicles')).toBe(0);
  disk.setFull(false);
  await tap('Retry');
  expect(await sees('187,400 km')).toBeVisible();
});

test.each([
  ['Save partial', 1],
  ['Discard', 0],
])('after a kill in mid-scan, %s leaves %s reports', async (choice, reports) => {
  await setup();
  await pair('focus');
  await tap('Start scan');
  await wait(6500);
  const atTheKill = disk.bytes();
  await screen.unmount();
  await wait(100);
  Object.assign(disk, { database: null, file: atTheKill });
  await relaunch();
  expect(await sees('A scan was interrupted')).toBeVisible();
  await tap(choice);
  await wait(100);
  expect([count('scans'), count('unsaved_scans')]).toEqual([reports, 0]);
});

test('a database that will not open is reported and left as it is', async () => {
  await setup();
  const damaged = disk.bytes().fill(0x55, 0, 200);
  disk.file = Buffer.from(damaged);
  await relaunch();
  expect(await sees('Your reports could not be opened')).toBeVisible();
  expect(disk.bytes().equals(damaged)).toBe(true);
});
