import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { openApiDocument } from '@scuba-social/server';
import openapiTypeScript, { astToString } from 'openapi-typescript';

const target = new URL('../apps/app/src/api/schema.generated.d.ts', import.meta.url);

const document = JSON.stringify(await openApiDocument());
// A field with a default may be left out of a request.
const types = astToString(await openapiTypeScript(document, { defaultNonNullable: false }));

// An untouched file does not make watchers and incremental builds start over.
if (types !== (await readFile(target, 'utf8').catch(() => ''))) {
  await mkdir(new URL('.', target), { recursive: true });
  await writeFile(target, types);
}
