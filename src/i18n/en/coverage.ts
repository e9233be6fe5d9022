export const coverage = {
  title: 'Supported cars',
  intro:
    'Which modules we know how to ask for their mileage, by make. Models and years differ, and we have not tried these on a car ourselves.',
  standard:
    'Nearly every car gives its trouble codes and VIN, and many from 2019 on the engine’s mileage. Some electric cars do not answer standard OBD, and cannot be scanned.',
  expect: '{{make}}: we expect a mileage from',
  expectNone:
    '{{make}}: we know no mileage request for most of its cars, beyond the standard ones.',
  unknown: 'We do not know this make’s modules, so only the standard requests will be sent.',
  onlySome: 'some cars only',
  codesOnly: 'VIN and trouble codes only',
  none: 'Standard requests only.',
  dashboard: {
    read: 'The dashboard can usually be read.',
    maybe: 'The dashboard may not answer. Type its figure, so that it can be compared.',
    type: 'We cannot read the dashboard. Type its figure, so that it can be compared.',
  },
  legendTitle: 'What the evidence means',
  legend: {
    logged: 'A real car’s reply was seen.',
    reported: 'A project that talks to real cars reads it.',
    family: 'The make uses this request on other modules.',
    inferred: 'A guess. It counts only if another module agrees.',
  },
  search: 'Search for a make',
  noMatch: 'That make is not on the list. It gets the standard requests only.',
};
