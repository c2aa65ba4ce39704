import {type AxiosInstance, isAxiosError} from 'axios';

import routes from '../../dev/in-memory-api/generatedRoutes.json';
import {convertToCamelCase} from '../../dev/in-memory-api/naming';
import type {EndpointArg, EndpointName, EndpointResult} from '../../dev/in-memory-api/types';
import {validateResponse} from './responseSchemas';
import {findDemoPassword, generateEmail} from './signIn';

/** Calls an endpoint by its generated name, and validates every response against its schema. */
export class ApiClient {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly readLinkToken: (email: string) => Promise<string>,
    readonly sessionToken: string | null = null,
  ) {}

  withSessionToken(sessionToken: string): ApiClient {
    return new ApiClient(this.httpClient, this.readLinkToken, sessionToken);
  }

  async requestLinkToken(email: string): Promise<string> {
    await this.callEndpoint('requestMagicLink', {magicLinkRequest: {email}});
    return this.readLinkToken(email);
  }

  /** Returns a client that is signed in as a demo account or, by default, as a new user. */
  async signIn(email = generateEmail()): Promise<ApiClient> {
    const password = findDemoPassword(email);
    const {status, body} = password
      ? await this.callEndpoint('signInWithPassword', {passwordCredentials: {email, password}})
      : await this.callEndpoint('verifyMagicLink', {
          magicLinkToken: {token: await this.requestLinkToken(email)},
        });
    if (status !== 200) {
      throw new Error(`sign-in as ${email} returned status ${status}`);
    }
    return this.withSessionToken(body.token);
  }

  async callEndpoint<Name extends EndpointName>(
    name: Name,
    arg: EndpointArg<Name>,
  ): Promise<{status: number; body: EndpointResult<Name>}> {
    const route = routes.find(candidate => candidate.name === name);
    if (route === undefined) {
      throw new Error(`no route is named ${name}`);
    }
    const params = new Map<string, unknown>(Object.entries(arg ?? {}));
    const takeParam = (paramName: string): unknown => {
      const value = params.get(paramName);
      params.delete(paramName);
      return value;
    };

    const response = await this.httpClient
      .request({
        method: route.method,
        url: route.path.replace(/{(\w+)}/g, (_match, key: string) =>
          String(takeParam(convertToCamelCase(key))),
        ),
        data: route.bodyArgName === null ? undefined : takeParam(route.bodyArgName),
        params: Object.fromEntries(params),
        headers: this.sessionToken === null ? {} : {Authorization: `Bearer ${this.sessionToken}`},
      })
      .catch(error => (isAxiosError(error) && error.response) || Promise.reject(error));
    validateResponse(route, response.status, response.data);
    return {status: response.status, body: response.data};
  }
}
