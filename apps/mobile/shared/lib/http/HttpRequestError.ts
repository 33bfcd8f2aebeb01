import type { AxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({ error: z.string(), message: z.string().min(1) });

interface HttpFailure {
  kind: 'offline' | 'timeout' | 'response';
  status?: number;
  /** The stable `error` code from the response body. */
  code?: string;
}

/** A failed API call. `message` is always suitable for display. */
export class HttpRequestError extends Error {
  override readonly name = 'HttpRequestError';
  readonly kind: HttpFailure['kind'];
  readonly status: HttpFailure['status'];
  readonly code: HttpFailure['code'];

  constructor(message: string, { kind, status, code }: HttpFailure) {
    super(message);
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

export function createOfflineError(): HttpRequestError {
  return new HttpRequestError("You're offline — try again when connected", { kind: 'offline' });
}

/** On Android, React Native reports an expired timeout as a generic network error. */
function hasTimedOut({ code, config }: AxiosError, elapsedMs: number): boolean {
  return code === 'ETIMEDOUT' || elapsedMs >= (config?.timeout || Infinity);
}

/** The result has no reference to `error`, whose config holds the token and the query string. */
export function convertAxiosError(error: AxiosError, elapsedMs: number): HttpRequestError {
  if (error.response) {
    const body = errorBodySchema.safeParse(error.response.data).data;
    return new HttpRequestError(body?.message ?? 'Something went wrong on our side. Try again.', {
      kind: 'response',
      status: error.response.status,
      code: body?.error,
    });
  }
  if (hasTimedOut(error, elapsedMs)) {
    return new HttpRequestError('This is taking too long. Check your connection and try again.', {
      kind: 'timeout',
    });
  }
  return createOfflineError();
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof HttpRequestError && error.status === status;
}
