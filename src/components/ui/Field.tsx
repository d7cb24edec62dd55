import type { ReactNode } from 'react';

import { radii, sizes, spacing, typography } from '@/constants/theme';
import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { createStyles } from '@/hooks/useTheme';

import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A control's label above it, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  canShrink,
  children,
}: FieldProps & { canShrink?: boolean; children: ReactNode }) {
  useErrorAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs" style={{ flexShrink: canShrink ? 1 : 0 }}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { gap: spacing.sm, paddingHorizontal: 14 },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: 'none' },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
