import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DraftNotice } from '@/domain/draftNotices';
import { useFormatters } from '@/hooks/useFormatters';
import { describeShortStock } from '@/lib/describeAvailability';
import { setDraftContent, useDraftStore } from '@/stores/draft';

const COLLAPSED_COUNT = 5;

const ICONS: Record<DraftNotice['kind'], IconName> = {
  price: 'pricetag-outline',
  discount: 'pricetag-outline',
  freight: 'car-outline',
  inactive: 'close-circle-outline',
  blocked: 'ban-outline',
  shortStock: 'cube-outline',
  shipDate: 'calendar-outline',
  signature: 'create-outline',
};

function NoticeRow({ notice }: { notice: DraftNotice }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatPrice, formatDate, formatNumber } = formatters;

  function describeNotice(): string {
    switch (notice.kind) {
      case 'price':
        return t('editor.notices.price', {
          oldPrice: formatPrice(notice.oldPrice),
          newPrice: formatPrice(notice.newPrice),
        });
      case 'discount':
        return t('editor.notices.discount', {
          oldPercent: formatNumber(notice.oldPercent),
          newPercent: formatNumber(notice.newPercent),
        });
      case 'shipDate':
        return t('editor.notices.shipDate', {
          oldDate: formatDate(notice.oldDate),
          newDate: formatDate(notice.newDate),
        });
      case 'shortStock':
        return describeShortStock(notice.availableQty, formatters);
      default:
        return t(`editor.notices.${notice.kind}`);
    }
  }

  return (
    <Row accessible gap="md" align="flex-start">
      <Icon name={ICONS[notice.kind]} size={18} color="warning" />
      <Column grows>
        {'itemCode' in notice && (
          <Text variant="label">{notice.description || notice.itemCode}</Text>
        )}
        <Text variant="caption" color={'itemCode' in notice ? 'textSecondary' : 'text'}>
          {describeNotice()}
        </Text>
      </Column>
    </Row>
  );
}

/** What a reorder or a renewal changed. */
export function NoticeList() {
  const { t } = useTranslation();
  const notices = useDraftStore((state) => state.notices);
  const [isExpanded, setIsExpanded] = useState(false);
  if (notices.length === 0) return null;
  const visibleNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_COUNT);
  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        {t('editor.notices.title', { count: notices.length })}
      </Text>
      {visibleNotices.map((notice, index) => (
        <NoticeRow key={index} notice={notice} />
      ))}
      {visibleNotices.length < notices.length ? (
        <Button
          isCompact
          variant="secondary"
          label={t('editor.notices.showAll', { total: notices.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          label={t('editor.notices.dismiss')}
          onPress={() => setDraftContent({ notices: [] })}
        />
      )}
    </Card>
  );
}
