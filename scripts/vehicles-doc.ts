import { writeFileSync } from 'node:fs';

import { vehiclesPage } from './vehicles-page';

writeFileSync('docs/vehicles.md', vehiclesPage());
