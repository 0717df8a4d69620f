import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../src/http/openApi.js';

const documentText = `${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`;
await writeFile(new URL('../openapi.json', import.meta.url), documentText);
