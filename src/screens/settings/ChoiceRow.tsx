import { useState } from 'react';

import { SheetRows } from '@/components/ui/ActionSheet';
import type { ChoiceProps } from '@/components/ui/FilterChips';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface ChoiceRowProps<Value extends string> extends ChoiceProps<Value> {
  title: string;
  icon: IconName;
}

/** A row that shows the current choice, and opens the others in a sheet. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        leading={<IconTile icon={icon} />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <SheetRows>
          {options.map((option) => (
            <Touchable
              key={option.value}
              aria-selected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            >
              <ListRow
                title={option.label}
                trailing={option.value === value && <Icon name="checkmark" color="accent" />}
              />
            </Touchable>
          ))}
        </SheetRows>
      </Sheet>
    </>
  );
}
