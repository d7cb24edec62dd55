import { IconTile, InitialsTile } from '@/components/ui/IconTile';
import type { HotlistKind } from '@/domain/hotlists';
import type { HotlistMember } from '@/lib/db/hotlistMembers';

export const KIND_ICONS = {
  item: 'cube-outline',
  customer: 'business-outline',
  contact: 'people-outline',
} as const;

export function MemberTile({ kind, member }: { kind: HotlistKind; member: HotlistMember }) {
  if (!member.isAvailable) return <IconTile icon={KIND_ICONS[kind]} tone="neutral" />;
  return kind === 'item' ? (
    <IconTile icon={KIND_ICONS.item} />
  ) : (
    <InitialsTile name={member.name} />
  );
}
