import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { showErrorToast } from '@/components/ui/errorToast';
import { IconButton } from '@/components/ui/IconButton';
import type { Draft, TransactionType } from '@/domain/draft';
import { useAccount } from '@/hooks/useAccount';
import { requestConfirmation } from '@/stores/confirmation';
import { discardDraft, hasContent, saveAsDraft } from '@/stores/editor/draftClosing';

import { useLockedEdits } from './useLockedEdits';

export function EditorMenu({ draft, otherTypes }: { draft: Draft; otherTypes: TransactionType[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const { changeType } = useLockedEdits(draft);
  const [isOpen, setIsOpen] = useState(false);

  async function storeDraft() {
    if (await saveAsDraft(database)) toast.success(t('editor.menu.savedAsDraft'));
    else toast.warning(t('checkout.alreadySent'));
  }

  async function confirmDiscard() {
    const isConfirmed =
      !hasContent(draft) ||
      (await requestConfirmation({
        title: t('editor.discard.title'),
        message: t(draft.payment ? 'editor.discard.messageWithPayment' : 'editor.discard.message', {
          name: draft.customerName,
        }),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed && !(await discardDraft(database, draft.localId)))
      toast.error(t('editor.discard.hasCardPayment'));
  }

  const lineActions: SheetAction[] = [
    {
      label: t('editor.quickEntry.title'),
      description: t('editor.quickEntry.description'),
      icon: 'keypad-outline',
      onPress: () => navigation.navigate('QuickEntry'),
    },
    {
      label: t('editor.paste.title'),
      description: t('editor.paste.description'),
      icon: 'clipboard-outline',
      onPress: () => navigation.navigate('PasteOrder'),
    },
  ];
  const typeActions = otherTypes.map((type): SheetAction => ({
    label: t(`editor.menu.changeTo.${type}`),
    icon: 'swap-horizontal-outline',
    onPress: () => changeType(type),
  }));
  const saveAction: SheetAction = {
    label: t('editor.menu.saveAsDraft'),
    icon: 'bookmark-outline',
    onPress: () => storeDraft().catch(showErrorToast),
  };
  const discardAction: SheetAction = {
    label: t('editor.menu.discard'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => confirmDiscard().catch(showErrorToast),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={t(`common.types.${draft.type}`)}
        actions={[
          ...(draft.quoteNumber ? [] : lineActions),
          ...typeActions,
          ...(hasContent(draft) ? [saveAction] : []),
          discardAction,
        ]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
