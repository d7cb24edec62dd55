import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { Header } from '@/components/ui/Header';
import { CardList } from '@/components/ui/RecordList';
import type { AdminSubmission } from '@/lib/api/generated';
import type { ScreenProps } from '@/navigation/types';

import { useSubmissionCounts, useSubmissionPages } from '../adminQueries';
import { AdminScreen } from '../AdminScreen';
import { LinkDialog } from './LinkDialog';
import { SubmissionItem } from './SubmissionItem';
import { OPEN_STATES, type OpenState } from './submissionStates';
import { useResolveSubmission } from './useResolveSubmission';

export function SubmissionsScreen({ route }: ScreenProps<'Submissions'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<OpenState | 'all'>(route.params?.state ?? 'all');
  const [submissionToLink, setSubmissionToLink] = useState<AdminSubmission | null>(null);
  const query = useSubmissionPages(filter === 'all' ? [] : [filter]);
  const counts = useSubmissionCounts().data;
  const resolveSubmission = useResolveSubmission();

  const stateOptions = OPEN_STATES.map((value) => {
    const label = t(`admin.submissions.states.${value}`);
    return { value, label: counts?.[value] ? `${label} ${counts[value]}` : label };
  });
  const header = (
    <Header title={t('admin.submissions.title')}>
      <FilterChips
        options={[{ value: 'all', label: t('common.all') }, ...stateOptions]}
        value={filter}
        onChange={setFilter}
      />
    </Header>
  );
  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={t('admin.submissions.empty.title')}
      message={t(`admin.submissions.empty.${filter === 'all' ? 'message' : 'filtered'}`)}
    />
  );

  return (
    <>
      <AdminScreen header={header} query={query}>
        {(pages, refreshProps) => {
          const rows = pages.flatMap((page) => page.submissions);
          if (rows.length === 0) return emptyState;
          return (
            <CardList
              {...refreshProps}
              rows={rows}
              getKey={(submission) => submission.id}
              onEndReached={query.loadNextPage}
              renderRow={(submission) => (
                <SubmissionItem
                  submission={submission}
                  onAction={(action) =>
                    action === 'link'
                      ? setSubmissionToLink(submission)
                      : resolveSubmission(submission, action)
                  }
                />
              )}
            />
          );
        }}
      </AdminScreen>
      {submissionToLink && (
        <LinkDialog submission={submissionToLink} onClose={() => setSubmissionToLink(null)} />
      )}
    </>
  );
}
