import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { SheetRows } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { HotlistKind } from '@/domain/hotlists';
import { useHotlistActions, useHotlists } from '@/hooks/useHotlists';

import { HotlistNameDialog } from './HotlistNameDialog';
import { MembershipRow } from './MembershipRow';

/** The star in a detail's header: it adds the record to lists and removes it from them. */
export function HotlistButton({ kind, memberId }: { kind: HotlistKind; memberId: string }) {
  const { t } = useTranslation();
  const hotlists = useHotlists(kind).data ?? [];
  const { createHotlist, setMembership } = useHotlistActions();
  const [openModal, setOpenModal] = useState<'lists' | 'name' | null>(null);
  const closeModal = () => setOpenModal(null);
  const isListed = hotlists.some((hotlist) => hotlist.memberIds.includes(memberId));

  async function addToNewList(name: string) {
    if (!(await createHotlist(kind, name, [memberId]))) return;
    closeModal();
    toast.success(t('hotlists.addedTo', { name }));
  }

  return (
    <>
      <IconButton
        icon={isListed ? 'star' : 'star-outline'}
        isActive={isListed}
        label={t(isListed ? 'hotlists.changeLists' : 'hotlists.addToHotlist')}
        onPress={() => setOpenModal(hotlists.length > 0 ? 'lists' : 'name')}
      />
      <Sheet isOpen={openModal === 'lists'} onClose={closeModal}>
        <Text role="heading" variant="heading">
          {t('hotlists.addToHotlist')}
        </Text>
        <SheetRows>
          {hotlists.map(({ id, name, memberIds }) => (
            <MembershipRow
              key={id}
              title={name}
              subtitle={t(`hotlists.memberCount.${kind}`, { count: memberIds.length })}
              leading={<IconTile icon="star-outline" />}
              isMember={memberIds.includes(memberId)}
              onChange={(isMember) => setMembership(id, memberId, isMember)}
            />
          ))}
        </SheetRows>
        <Row gap="md">
          <Button
            grows
            variant="secondary"
            label={t('hotlists.newList')}
            onPress={() => setOpenModal('name')}
          />
          <Button grows label={t('common.done')} onPress={closeModal} />
        </Row>
      </Sheet>
      {openModal === 'name' && (
        <HotlistNameDialog
          title={t('hotlists.addToNewList')}
          initialName={hotlists.length === 0 ? t('hotlists.defaultName') : ''}
          otherLists={hotlists}
          onSave={addToNewList}
          onClose={closeModal}
        />
      )}
    </>
  );
}
