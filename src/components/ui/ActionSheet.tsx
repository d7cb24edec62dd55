import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  isOpen: boolean;
  onClose: () => void;
}

export function ActionSheet({ title, actions, isOpen, onClose }: ActionSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <SheetRows>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'text'}
            subtitle={description}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}

/** Aligns `ListRow`s with the rest of a sheet's content. */
export function SheetRows({ children }: { children: ReactNode }) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
