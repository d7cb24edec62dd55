import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { parseSafeLink } from '@/domain/links';
import { usePermission } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { listExtraFields, type MemoOwner } from '@/lib/db/memos';
import { openLink } from '@/lib/device/links';

import { RowCard } from './ui/Card';
import { FactRow } from './ui/FactRow';
import { Section } from './ui/Section';

/** A section with the extra fields of a customer or an item, or nothing when it has none. */
export function ExtraFields(owner: MemoOwner) {
  const { t } = useTranslation();
  const canViewMemos = usePermission('view_memos');
  const { data: fields = [] } = useLocalQuery(['extraFields', owner], (database) =>
    listExtraFields(database, owner),
  );
  if (!canViewMemos || fields.length === 0) return null;

  const openField = (url: string) =>
    openLink(url).catch(() => toast.error(t('customers.actions.linkFailed')));
  return (
    <Section title={t('customers.extraFields')}>
      <RowCard>
        {fields.map(({ id, label, value }) => {
          const url = parseSafeLink(value);
          return (
            <FactRow
              key={id}
              label={label}
              value={url ? t('customers.actions.openLink') : value}
              onPress={url ? () => openField(url) : undefined}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
