import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import { joinDetails } from '@/lib/formatters';
import { clearDraft, useDraft, useDraftStore } from '@/stores/draft';
import { hasContent, isSubmitted } from '@/stores/editor/draftClosing';

import { Banner } from './ui/Banner';
import { RowCard } from './ui/Card';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

/** Offers the autosaved draft, and renders nothing without one. */
export function ResumeDraftBanner() {
  const { t } = useTranslation();
  const draft = useDraft();
  const hasRestoreFailed = useDraftStore((state) => state.hasRestoreFailed);
  const { resumeTransaction } = useTransactionStarter();
  const localId = draft?.localId ?? '';
  const { data: isDraftSubmitted } = useLocalQuery(['isSubmitted', localId], (database) =>
    isSubmitted(database, localId),
  );
  if (hasRestoreFailed) {
    return (
      <Banner
        tone="danger"
        message={t('editor.start.restoreFailed')}
        action={{ label: t('editor.notices.dismiss'), onPress: clearDraft }}
      />
    );
  }
  if (!draft || !hasContent(draft) || isDraftSubmitted !== false) return null;
  return (
    <RowCard>
      <ListRow
        title={t('editor.start.resume')}
        subtitle={joinDetails(
          draft.customerName,
          t(`common.types.${draft.type}`),
          t('common.lineCount', { count: draft.lines.length }),
        )}
        leading={<IconTile icon="create-outline" />}
        hasChevron
        onPress={resumeTransaction}
      />
    </RowCard>
  );
}
