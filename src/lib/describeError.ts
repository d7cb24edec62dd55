import { i18n } from '@/locales';

import { type AppErrorCode, toAppError } from './api/errors';

export function describeErrorCode(code: AppErrorCode, params: Record<string, string> = {}): string {
  // `replace` keeps the server's parameters from being read as i18next options.
  return i18n.t(`errors.${code}`, { replace: params, defaultValue: i18n.t('errors.unexpected') });
}

/** Returns the sentence that the user sees for any thrown value. */
export function describeError(error: unknown): string {
  const { code, params } = toAppError(error);
  return describeErrorCode(code, params);
}
