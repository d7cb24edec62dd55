import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { DocumentListRow } from '@/lib/db/documents';
import { joinDetails } from '@/lib/formatters';

import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useDocumentStatus } from './useDocumentStatus';

const ICONS = {
  order: 'cart-outline',
  quote: 'pricetag-outline',
  invoice: 'document-text-outline',
  creditMemo: 'return-down-back-outline',
} as const;

interface DocumentListItemProps {
  document: DocumentListRow;
  showsCustomer: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DocumentListItem({ document, showsCustomer, ...rowProps }: DocumentListItemProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { badge, timing, isOverdue } = useDocumentStatus(document);
  const { kind, number, status, customerName, total, balance } = document;
  return (
    <ListRow
      {...rowProps}
      title={showsCustomer ? customerName : t(`documents.titles.${kind}`, { number })}
      subtitle={joinDetails(showsCustomer && number, timing)}
      leading={
        isOverdue ? <IconTile icon="time-outline" tone="danger" /> : <IconTile icon={ICONS[kind]} />
      }
      value={formatMoney(status === 'paid' ? total : balance)}
      badge={<Badge {...badge} />}
    />
  );
}
