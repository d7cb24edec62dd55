import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HotlistNameDialog } from '@/components/hotlists/HotlistNameDialog';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Hotlist, HotlistKind } from '@/domain/hotlists';
import { useHotlistActions } from '@/hooks/useHotlists';

import { useHotlistKinds } from './useHotlistKinds';

interface NewHotlistDialogProps {
  hotlists: Hotlist[];
  onCreated: (hotlistId: string) => void;
  onClose: () => void;
}

export function NewHotlistDialog({ hotlists, onCreated, onClose }: NewHotlistDialogProps) {
  const { t } = useTranslation();
  const { createHotlist } = useHotlistActions();
  const [kind, setKind] = useState<HotlistKind>('item');
  const options = useHotlistKinds().map((value) => ({
    value,
    label: t(`hotlists.kinds.${value}`),
  }));

  async function saveHotlist(name: string) {
    const hotlistId = await createHotlist(kind, name);
    if (!hotlistId) return;
    onClose();
    onCreated(hotlistId);
  }

  return (
    <HotlistNameDialog
      title={t('hotlists.newList')}
      otherLists={hotlists.filter((hotlist) => hotlist.kind === kind)}
      onSave={saveHotlist}
      onClose={onClose}
    >
      <SegmentedControl options={options} value={kind} onChange={setKind} />
    </HotlistNameDialog>
  );
}
