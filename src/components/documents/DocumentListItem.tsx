import { useTranslation } from 'react-i18next';

import { TYPE_ICONS } from '@/constants/icons';
import { useFormatters } from '@/hooks/useFormatters';
import type { DocumentListRow } from '@/lib/db/documents';
import { joinDetails } from '@/lib/formatters';

import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { useDocumentStatus } from './useDocumentStatus';

interface DocumentListItemProps {
  document: DocumentListRow;
  isCustomerShown: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DocumentListItem({
  document,
  isCustomerShown,
  ...rowProps
}: DocumentListItemProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { badge, timing, isOverdue } = useDocumentStatus(document);
  const { kind, number, status, customerName, total, balance } = document;
  return (
    <ListRow
      {...rowProps}
      title={isCustomerShown ? customerName : t(`documents.titles.${kind}`, { number })}
      subtitle={joinDetails(isCustomerShown && number, timing)}
      leading={
        isOverdue ? (
          <IconTile icon="time-outline" tone="danger" />
        ) : (
          <IconTile icon={TYPE_ICONS[kind]} />
        )
      }
      value={formatMoney(status === 'paid' ? total : balance)}
      badge={<Badge {...badge} />}
    />
  );
}
