import type { Draft } from '@/domain/draft';
import { useCardCharges } from '@/hooks/useCardCharges';
import { useDraftTotals } from '@/hooks/useDraftTotals';
import { useDraft } from '@/stores/draft';

import { Review } from './Review';

function DraftReview({ draft }: { draft: Draft }) {
  const estimate = useDraftTotals(draft);
  const charges = useCardCharges(draft.localId);
  return estimate && charges ? (
    <Review draft={draft} estimate={estimate} charges={charges} />
  ) : null;
}

/** The draft is cleared while this screen leaves after a save. */
export function ReviewScreen() {
  const draft = useDraft();
  return draft && <DraftReview draft={draft} />;
}
