import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/hooks/useTheme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.inputBorder }}
          thumbColor={colors.paper}
        />
      }
    />
  );
}
