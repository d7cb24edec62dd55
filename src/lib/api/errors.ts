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

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!isAxiosError(error)) return new AppError('unexpected', String(error));
  const { response } = error;
  if (response && isErrorBody(response.data)) {
    const { code, message, params } = response.data;
    return new AppError(code, message, params, response.status);
  }
  return new AppError(error.code === 'ETIMEDOUT' ? 'timeout' : 'server_unreachable', error.message);
}

const UNAUTHORIZED = 401;
const TOO_MANY_REQUESTS = 429;

/** True when the API refused the request's content, so that sending it again cannot help. */
export function isRejection(error: unknown): error is AppError & { code: ErrorCode } {
  if (!(error instanceof AppError) || error.status === null) return false;
  return error.status < 500 && ![UNAUTHORIZED, TOO_MANY_REQUESTS].includes(error.status);
}
