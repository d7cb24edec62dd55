import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from './ui/EmptyState';
import { Header } from './ui/Header';
import { QueryView } from './ui/QueryView';
import { Screen } from './ui/Screen';

interface RecordScreenProps<Data> {
  query: UseQueryResult<Data | null>;
  hasBackButton?: boolean;
  missingTitle: string;
  missingMessage: string;
  /** Renders the whole screen of the loaded record. */
  children: (data: Data) => ReactNode;
}

/** A detail screen's states before its record exists: loading, failed, and removed by a sync. */
export function RecordScreen<Data>({
  query,
  hasBackButton,
  missingTitle,
  missingMessage,
  children,
}: RecordScreenProps<Data>) {
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title="" hasBackButton={hasBackButton} />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="file-tray-outline"
            tone="neutral"
            title={missingTitle}
            message={missingMessage}
          />
        )}
      </QueryView>
    </Screen>
  );
}
