import {Ajv2020} from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import type {Route} from '../../dev/in-memory-api/types';
import openApiDocument from '../../server/openapi.json';

const ajv = addFormats(new Ajv2020({strict: false, allErrors: true}));
ajv.addSchema(openApiDocument, 'openapi');

function getSchemaPointer({path, method, successStatus}: Route, status: number): string {
  const encodedPath = encodeURIComponent(path.replaceAll('/', '~1'));
  return status === successStatus
    ? `paths/${encodedPath}/${method}/responses/${status}/content/application~1json/schema`
    : 'components/schemas/ErrorResponse';
}

/** Throws when `body` does not match the OpenAPI document's schema for `status`. */
export function validateResponse(route: Route, status: number, body: unknown): void {
  if (status !== 204 && !ajv.validate(`openapi#/${getSchemaPointer(route, status)}`, body)) {
    throw new Error(`${route.name} returned ${status} outside its schema: ${ajv.errorsText()}`);
  }
}
