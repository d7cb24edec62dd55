import type { TFunction } from 'i18next';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { z } from 'zod';

import { normalizeTypedText } from '@/domain/typedText';

import { type AppErrorCode, toAppError } from './api/errors';
import { describeError } from './describeError';

/** Parses the text of a field that holds a whole number from `min` to `max`. */
export function buildIntegerSchema(t: TFunction, min: number, max: number) {
  const message = t('common.integerRange', { min, max });
  return z
    .string()
    .overwrite(normalizeTypedText)
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** A text field whose value is the parsed one, or whose error is `message` when that is null. */
export function buildParsedField<Value>(
  parseText: (text: string) => { value: Value | null; message: string | null },
) {
  return z.string().transform((text, context) => {
    const { value, message } = parseText(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: message ?? undefined });
    return z.NEVER;
  });
}

/** Shows the server's refusal beside the field that its code names, or else as `root`. */
export function setServerError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  error: unknown,
  fieldsByCode: Partial<Record<AppErrorCode, FieldPath<Values>>> = {},
): void {
  const field = fieldsByCode[toAppError(error).code];
  setError(field ?? 'root', { message: describeError(error) }, { shouldFocus: Boolean(field) });
}
