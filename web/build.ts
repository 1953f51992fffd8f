// The second step of `npm run build:web`.
import { join } from 'node:path';

import { addServiceWorker } from './addServiceWorker';

void addServiceWorker(join(__dirname, '../dist'));
