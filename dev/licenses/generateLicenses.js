import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {collectLicenses} from './collectLicenses';

const OUTPUT_PATH = path.resolve(__dirname, '../../src/assets/licenses.json');

const licenses = collectLicenses();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.packages.length} licenses to ${OUTPUT_PATH}`);
