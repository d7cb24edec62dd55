import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Draft } from '@/domain/draft';
import { isSameTypePair, listAllowedTypes } from '@/domain/transactionTypes';
import { useUser } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { joinDetails } from '@/lib/formatters';
import { useIsOnline } from '@/stores/connectivity';
import { updateDraft, useDraftStore } from '@/stores/draft';

import { EditorMenu } from './EditorMenu';
import { useLockedEdits } from './useLockedEdits';

export function EditorTitleBar({ draft, children }: { draft: Draft; children: ReactNode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasAutosaveFailed = useDraftStore((state) => state.hasAutosaveFailed);
  const { changeType } = useLockedEdits(draft);
  const allowedTypes = listAllowedTypes(useUser(), useCompany());
  const changeableTypes = draft.quoteNumber ? [] : allowedTypes;
  const pairedTypes = changeableTypes.filter((type) => isSameTypePair(type, draft.type));
  const hasTypeSwitch = pairedTypes.length > 1;
  const menuTypes = changeableTypes.filter(
    (type) => type !== draft.type && !(hasTypeSwitch && pairedTypes.includes(type)),
  );

  return (
    <Header
      title={draft.customerName}
      subtitle={joinDetails(
        !hasTypeSwitch && t(`common.types.${draft.type}`),
        !hasAutosaveFailed && t('editor.draftSaved'),
        !isOnline && t('editor.offline'),
      )}
      actions={<EditorMenu draft={draft} otherTypes={menuTypes} />}
    >
      {hasTypeSwitch && (
        <SegmentedControl
          options={pairedTypes.map((type) => ({ value: type, label: t(`common.types.${type}`) }))}
          value={draft.type}
          onChange={changeType}
        />
      )}
      {hasAutosaveFailed && (
        <Banner
          tone="danger"
          message={t('editor.autosaveFailed')}
          action={{ label: t('common.retry'), onPress: () => updateDraft({}) }}
        />
      )}
      {children}
    </Header>
  );
}
