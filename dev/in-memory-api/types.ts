import type {generatedApi} from '../../src/api/generated';
import type {Database} from './database';

export interface Route {
  name: string;
  method: string;
  path: string;
  bodyArgName: string | null;
  successStatus: number;
}

type Endpoints = typeof generatedApi.endpoints;

export type EndpointName = keyof Endpoints;
export type EndpointArg<Name extends EndpointName> = Endpoints[Name]['Types']['QueryArg'];
export type EndpointResult<Name extends EndpointName> = Endpoints[Name]['Types']['ResultType'];

export interface RequestContext {
  database: Database;
  sessionToken: string | null;
}

/** A handler takes the generated endpoint's argument and returns its result, or throws `HttpError`. */
export type Handlers = {
  [Name in EndpointName]: (arg: EndpointArg<Name>, context: RequestContext) => EndpointResult<Name>;
};
