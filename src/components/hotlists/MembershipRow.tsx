import type { ComponentProps } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';

interface MembershipRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'subtitle' | 'leading'
> {
  isMember: boolean;
  onChange: (isMember: boolean) => void;
}

export function MembershipRow({ isMember, onChange, ...rowProps }: MembershipRowProps) {
  const icon = isMember ? (
    <Icon name="checkmark-circle" size={26} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="inputBorder" />
  );
  return (
    <Touchable role="checkbox" aria-checked={isMember} onPress={() => onChange(!isMember)}>
      <ListRow {...rowProps} trailing={icon} />
    </Touchable>
  );
}
