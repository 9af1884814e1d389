import type { ErrorCode, paths, User } from '@/packages/api/types';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : void;

interface Operation {
  parameters: { path?: unknown };
  requestBody?: unknown;
  responses: { 200?: unknown; 204?: unknown };
}

type Handler<Definition> = Definition extends Operation
  ? (request: {
      params: Record<keyof NonNullable<Definition['parameters']['path']>, string>;
      query: URLSearchParams;
      body: JsonContent<Definition['requestBody']>;
    }) => JsonContent<Definition['responses'][200]> | Promise<never>
  : never;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends Operation
      ? { key: `${Uppercase<Name>} ${Path}`; handler: Handler<paths[Path][Name]> }
      : never;
  }[Method];
}[keyof paths];

/** One typed handler per OpenAPI operation, under a key such as `'GET /teams/{id}'`. */
export type Handlers = { [Entry in Route as Entry['key']]?: Entry['handler'] };

/** What the handlers of different resources share. */
export interface ServerState {
  /** Whether the account has no devices, activity or teams. */
  isEmpty: boolean;
  user: User;
}

/** A handler throws this to answer with an error. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, code: ErrorCode) {
    super(code);
    this.status = status;
    this.code = code;
  }
}
