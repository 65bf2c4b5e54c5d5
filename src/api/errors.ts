import type {Schemas} from './types';

type ErrorResponse = Schemas['ErrorResponse'];

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  /** Undefined when a proxy answered in place of the API. */
  readonly code?: ErrorResponse['code'];
  readonly fields: NonNullable<ErrorResponse['fields']>;

  constructor(status: number, body: unknown) {
    const {code, message, fields} = Object(body) as Partial<ErrorResponse>;
    super(message ?? `Request failed with status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
  }
}

/** No answer arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  readonly isTimeout: boolean;

  constructor(isTimeout: boolean) {
    super(isTimeout ? 'Request timed out' : 'Network request failed');
    this.name = 'NetworkError';
    this.isTimeout = isTimeout;
  }
}

/** Whether sending the same request again can succeed. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && error.status >= 500)
  );
}

/** Resolves to the data of an openapi-fetch call, or throws its ApiError. */
export async function unwrap<Data>(
  call: Promise<{data?: Data; error?: unknown; response: Response}>,
): Promise<Data> {
  const {data, error, response} = await call;
  if (!response.ok) {
    throw new ApiError(response.status, error);
  }
  return data as Data;
}
