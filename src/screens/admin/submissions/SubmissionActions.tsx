import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import type { SubmissionAction } from './useResolveSubmission';

const ICONS: Record<SubmissionAction, IconName> = {
  release: 'checkmark',
  link: 'link-outline',
  createNew: 'add',
  retry: 'refresh',
  cancel: 'close',
};

interface SubmissionActionsProps {
  title: string;
  actions: SubmissionAction[];
  onAction: (action: SubmissionAction) => void;
}

/** The server lists the likeliest actions first. Those are buttons, and the rest a sheet. */
export function SubmissionActions({ title, actions, onAction }: SubmissionActionsProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A narrow row has room for two controls, and the sheet's button counts as one.
  const buttonCount = useIsNarrow() && actions.length > 2 ? 1 : 2;
  const buildAction = (action: SubmissionAction) => ({
    label: t(`admin.submissions.actions.${action}`),
    onPress: () => onAction(action),
  });
  const sheetActions = actions.slice(buttonCount).map((action) => ({
    ...buildAction(action),
    icon: ICONS[action],
    isDestructive: action === 'cancel',
  }));
  return (
    <Row gap="sm" wraps>
      {actions.slice(0, buttonCount).map((action) => (
        <Button
          key={action}
          isCompact
          variant={action === 'link' || action === 'release' ? 'primary' : 'secondary'}
          {...buildAction(action)}
        />
      ))}
      {sheetActions.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <ActionSheet
        title={title}
        actions={sheetActions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
  );
}
