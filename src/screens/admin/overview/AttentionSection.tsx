import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { SubmissionCounts } from '@/lib/api/generated';

import { OPEN_STATES, STATE_APPEARANCES } from '../submissions/submissionStates';

interface AttentionSectionProps {
  submissionCounts: SubmissionCounts;
  paymentCount: number;
  warningCount: number;
}

export function AttentionSection({
  submissionCounts,
  paymentCount,
  warningCount,
}: AttentionSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = [
    ...OPEN_STATES.map((state) => ({
      name: state,
      count: submissionCounts[state],
      ...STATE_APPEARANCES[state],
      onPress: () => navigation.navigate('Submissions', { state }),
    })),
    {
      name: 'payments',
      count: paymentCount,
      icon: 'card-outline',
      tone: 'danger',
      onPress: () => navigation.navigate('CardPayments'),
    } as const,
    {
      name: 'warnings',
      count: warningCount,
      icon: 'warning-outline',
      tone: 'warning',
      onPress: () => navigation.navigate('ErpConnection'),
    } as const,
  ].filter((item) => item.count > 0);

  return (
    <Section title={t('admin.needsAttention')}>
      <RowCard>
        {items.map(({ name, count, icon, tone, onPress }) => (
          <ListRow
            key={name}
            title={t(`admin.attention.${name}.title`)}
            subtitle={t(`admin.attention.${name}.description`)}
            leading={<IconTile icon={icon} tone={tone} />}
            value={String(count)}
            hasChevron
            onPress={onPress}
          />
        ))}
        {items.length === 0 && (
          <ListRow
            title={t('admin.attention.nothing.title')}
            subtitle={t('admin.attention.nothing.description')}
            leading={<IconTile icon="checkmark-done-outline" tone="success" />}
          />
        )}
      </RowCard>
    </Section>
  );
}
