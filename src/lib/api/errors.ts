import { isAxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated';

export type AppErrorCode = ErrorCode | 'server_unreachable' | 'timeout' | 'offline' | 'unexpected';

export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    readonly params: Record<string, string> = {},
    /** The HTTP status, when the API itself answered. */
    readonly status: number | null = null,
  ) {
    super(message);
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'params' in body;
}

/** A request for text gets its error as text too, which is HTML when a proxy sent it. */
function parseBody(data: unknown): unknown {
  if (typeof data !== 'string') return data;
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!isAxiosError(error)) return new AppError('unexpected', String(error));
  const { response } = error;
  const body = parseBody(response?.data);
  if (response && isErrorBody(body))
    return new AppError(body.code, body.message, body.params, response.status);
  return new AppError(error.code === 'ETIMEDOUT' ? 'timeout' : 'server_unreachable', error.message);
}

/** True when the API itself answered, so that the code is one of the server's. */
export function isApiError(
  error: unknown,
): error is AppError & { code: ErrorCode; status: number } {
  return error instanceof AppError && error.status !== null;
}
