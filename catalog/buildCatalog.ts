import { writeFileSync } from 'node:fs';

import { CATALOG_PATH, serializeCatalog } from './catalogRow';
import { createCatalog } from './createCatalog';

const rows = createCatalog();
writeFileSync(CATALOG_PATH, serializeCatalog(rows));
console.log(`Wrote ${rows.length} foods to ${CATALOG_PATH}`);
