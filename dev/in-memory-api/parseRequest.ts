import type {InternalAxiosRequestConfig} from 'axios';

import routes from './generatedRoutes.json';
import {convertToCamelCase} from './naming';
import type {EndpointName} from './types';

export interface ParsedRequest {
  name: EndpointName;
  /** The argument that the app passed to the generated endpoint. */
  arg: Record<string, unknown>;
  sessionToken: string | null;
  successStatus: number;
}

function matchPathParameters(template: string, path: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/{\w+}/g, '([^/]+)')}$`).exec(path);
  const names = [...template.matchAll(/{(\w+)}/g)].map(([, name = '']) => convertToCamelCase(name));
  return (
    match &&
    Object.fromEntries(
      names.map((name, index) => [name, decodeURIComponent(match[index + 1] ?? '')]),
    )
  );
}

export function parseRequest({
  method,
  url = '',
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): ParsedRequest {
  for (const route of routes.filter(candidate => candidate.method === method)) {
    const pathParameters = matchPathParameters(route.path, url);
    if (pathParameters !== null) {
      const body = typeof data === 'string' ? JSON.parse(data) : data;
      return {
        name: route.name as EndpointName,
        arg: {...pathParameters, ...params, ...(route.bodyArgName && {[route.bodyArgName]: body})},
        sessionToken: headers.get('Authorization')?.toString().replace('Bearer ', '') ?? null,
        successStatus: route.successStatus,
      };
    }
  }
  throw new Error(`no route matches ${method} ${url}`);
}
