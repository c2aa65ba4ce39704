/** Writes the OpenAPI document and the files derived from it. `--check` fails if any was stale. */
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';

import {generateEndpoints} from '@rtk-query/codegen-openapi';

import {convertToCamelCase} from '../dev/in-memory-api/naming';
import type {Route} from '../dev/in-memory-api/types';

const OPENAPI_PATH = 'server/openapi.json';
const ENDPOINTS_PATH = 'src/api/generated.ts';
const ROUTES_PATH = 'dev/in-memory-api/generatedRoutes.json';
const GENERATED_PATHS = [OPENAPI_PATH, ENDPOINTS_PATH, ROUTES_PATH];

interface Operation {
  operationId: string;
  requestBody?: {content: Record<string, {schema: {$ref?: string}}>};
  responses: Record<string, unknown>;
}

/** The code generator names a request's body argument after its schema. */
function getBodyArgName({requestBody}: Operation): string | null {
  const [content] = Object.values(requestBody?.content ?? {});
  const schemaName = content?.schema.$ref?.split('/').at(-1);
  return schemaName === undefined ? null : convertToCamelCase(schemaName);
}

function listRoutes(paths: Record<string, Record<string, Operation>>): Route[] {
  // `{` sorts after letters, so a literal path precedes the template that also matches it.
  const sortedPaths = Object.entries(paths).sort(([first], [second]) => (first < second ? -1 : 1));
  return sortedPaths.flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: operation.operationId,
      method,
      path,
      bodyArgName: getBodyArgName(operation),
      successStatus: Number(Object.keys(operation.responses).find(code => code.startsWith('2'))),
    })),
  );
}

async function main(): Promise<void> {
  const previousContents = GENERATED_PATHS.map(path => readFileSync(path, 'utf8'));

  execFileSync('poetry', ['run', 'python', '-m', 'dev', 'write-openapi', 'openapi.json'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  await generateEndpoints({
    schemaFile: OPENAPI_PATH,
    outputFile: ENDPOINTS_PATH,
    apiFile: './src/api/baseApi.ts',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    encodePathParams: true,
    useUnknown: true,
  });
  const routes = listRoutes(JSON.parse(readFileSync(OPENAPI_PATH, 'utf8')).paths);
  writeFileSync(ROUTES_PATH, `${JSON.stringify(routes, null, 2)}\n`);

  const stalePaths = GENERATED_PATHS.filter(
    (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
  );
  if (process.argv.includes('--check') && stalePaths.length > 0) {
    console.error(`Stale generated files, now rewritten: ${stalePaths.join(', ')}`);
    process.exitCode = 1;
  }
}

main();
