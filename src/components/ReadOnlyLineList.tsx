import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftLine } from '@/domain/draft';

import { ReadOnlyLineRow } from './ReadOnlyLineRow';
import { CardList } from './ui/RecordList';

interface ReadOnlyLineListProps {
  lines: DraftLine[];
  header?: ReactNode;
  footer?: ReactNode;
}

export function ReadOnlyLineList({ lines, ...listProps }: ReadOnlyLineListProps) {
  const { t } = useTranslation();
  return (
    <CardList
      {...listProps}
      rows={lines}
      getKey={(line) => line.id}
      getSectionTitle={() => t('common.lineCount', { count: lines.length })}
      renderRow={(line) => <ReadOnlyLineRow line={line} />}
    />
  );
}
