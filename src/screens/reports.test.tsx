import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import {
  button,
  field,
  pair,
  relaunch,
  scan,
  sees,
  setup,
  shared,
  tab,
  tap,
  type,
  wait,
} from '../../test/app/setup';
import { willPick } from '../../test/fakes/document-picker';
import { files } from '../../test/fakes/file-system';
import { printAsync } from '../../test/fakes/print';
import { readPdf } from '../../test/readPdf';

const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));

async function scanCar(name, fields = {}) {
  await pair(name);
  for (const [label, text] of Object.entries(fields)) await type(label, text);
  await scan();
}

test('a silent cluster asks for its figure, which can be corrected later', async () => {
  await setup();
  await scanCar('egea');
  expect(screen.getByText('Dashboard not compared')).toBeVisible();
  await type('Dashboard figure', '68.430');
  await tap('Compare');
  expect(await sees('Significant difference')).toBeVisible();

  await tap('Correct details');
  await sees(/You can correct what was typed/);
  await type('Dashboard figure', '86 430 km');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  expect(await sees('Consistent')).toBeVisible();
  expect(screen.getByText('Typed by the user')).toBeVisible();
});

test('a typed figure that differs from the cluster is checked first', async () => {
  await setup();
  await scanCar('civic', { 'Dashboard figure': '100000' });
  expect(screen.getByText('Typed figure differs')).toBeVisible();
  await tap('It is right');
  expect(await sees('Record in the dashboard')).toBeVisible();
});

test('a dashboard in miles is asked about', async () => {
  await setup();
  await scanCar('qashqai-miles');
  await tap('Yes, miles');
  expect(await sees('Consistent')).toBeVisible();
});

test('a car at 150,000 km and later at 110,000 km is found', async () => {
  await setup();
  await scanCar('first-visit');
  await tap('Back');
  await scanCar('second-visit');
  expect(await sees('The dashboard shows 40,000 km less than an earlier scan.')).toBeVisible();
  expect(screen.getByText('Mileage over time')).toBeVisible();
});

test('notes save themselves, and what is shared or printed next has them', async () => {
  await setup();
  await scanCar('civic', { Plate: '35 K 900' });
  await shared('Share');
  await type('Notes for this report', 'Sağ çamurluk boyalı');
  expect(readPdf((await shared('Export PDF')).bytes)[0].text).toContain('Sağ çamurluk boyalı');
  await tap('Print');
  for (let tries = 0; tries < 100 && !printAsync.mock.calls.length; tries++) await wait(50);
  expect(readPdf(files.get(printAsync.mock.calls[0][0].uri))[0].text).toContain(
    'Sağ çamurluk boyalı',
  );

  await relaunch();
  await sees('Start scan');
  await tab('Reports');
  await tap(/^\d+ ?35 K 900/);
  await sees('Mileage by module');
  expect(field('Notes for this report')).toHaveDisplayValue('Sağ çamurluk boyalı');
});

test('the list searches, filters, exports and deletes', async () => {
  await setup();
  await scanCar('civic', { Plate: '34 BIM 12' });
  await tap('Back');
  await scanCar('bmw-altered', { Plate: '06 A 1234' });
  await tap('Back');
  await tab('Reports');
  const plates = async () => {
    await wait(50);
    return screen.queryAllByText(/^\d\d [A-Z]+ \d+$/).map(({ props }) => props.children);
  };
  expect(await plates()).toEqual(['06 A 1234', '34 BIM 12']);
  expect((await shared('Export as CSV')).bytes.toString()).toContain(
    ';34 BIM 12;NLADEM0ZZZZ900071;Honda;;;118940;100;Consistent;',
  );
  await type('Search by plate or VIN', 'bım');
  expect(await plates()).toEqual(['34 BIM 12']);
  await choose('Significant difference');
  await tap('Clear search and filter');
  await tap('Delete 06 A 1234');
  await tap('Delete');
  expect(await plates()).toEqual(['34 BIM 12']);
});

test('the language follows the phone until one is chosen, and miles show everywhere', async () => {
  await setup();
  await scanCar('bmw-altered');
  (useLocales as any).mockReturnValue([{ languageCode: 'tr' }]);
  await relaunch();
  await sees('Taramayı başlat');
  await tab('Profil');
  await choose('mil');
  await choose('English');
  await sees('Preferences');
  await tab('Reports');
  await tap(/^\d+ ?WBADEM0/);
  expect(await sees('The dashboard shows 89,681 miles less than the gearbox.')).toBeVisible();
  expect(screen.queryByText(/\d\skm/)).toBeNull();
  (useLocales as any).mockReturnValue([{ languageCode: 'en' }]);
});

test('a logo that is too large or no image is refused', async () => {
  await setup();
  await tab('Profile');
  for (const [content, text] of [
    [Buffer.alloc(5_000_001), /larger than 5 MB/],
    ['plain text', /not an image/],
  ]) {
    willPick(content);
    await tap('Add a logo');
    expect(await sees(text)).toBeVisible();
  }
  willPick(readFileSync('assets/favicon.png'));
  await tap('Add a logo');
  await sees('Remove logo');
  expect(button('Remove logo')).toBeVisible();
  expect(files.size).toBe(0);
});
