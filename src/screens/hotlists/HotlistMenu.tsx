import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HotlistNameDialog } from '@/components/hotlists/HotlistNameDialog';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Hotlist } from '@/domain/hotlists';
import { useHotlistActions, useHotlists } from '@/hooks/useHotlists';
import { requestConfirmation } from '@/stores/confirmation';

export function HotlistMenu({ hotlist, onDeleted }: { hotlist: Hotlist; onDeleted?: () => void }) {
  const { t } = useTranslation();
  const { renameHotlist, deleteHotlist } = useHotlistActions();
  const otherLists = useHotlists(hotlist.kind).data?.filter(({ id }) => id !== hotlist.id) ?? [];
  const [openModal, setOpenModal] = useState<'menu' | 'name' | null>(null);
  const closeModal = () => setOpenModal(null);

  async function saveName(name: string) {
    if (await renameHotlist(hotlist.id, name)) closeModal();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('hotlists.deletion.title', { name: hotlist.name }),
      message: t('hotlists.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteHotlist(hotlist.id))) onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenModal('menu')}
      />
      <ActionSheet
        title={hotlist.name}
        isOpen={openModal === 'menu'}
        onClose={closeModal}
        actions={[
          {
            label: t('hotlists.rename'),
            icon: 'create-outline',
            onPress: () => setOpenModal('name'),
          },
          {
            label: t('hotlists.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      {openModal === 'name' && (
        <HotlistNameDialog
          title={t('hotlists.rename')}
          initialName={hotlist.name}
          otherLists={otherLists}
          onSave={saveName}
          onClose={closeModal}
        />
      )}
    </>
  );
}
