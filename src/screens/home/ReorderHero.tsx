import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/useAccount';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';

import { useGreeting } from './useGreeting';

/** What a portal user's Home leads with. */
export function ReorderHero({ now, hasDueItems }: { now: Date; hasDueItems: boolean }) {
  const { t } = useTranslation();
  const { startTransaction } = useTransactionStarter();
  const greeting = useGreeting(now);
  const canOrder = usePermission('create_order');
  const dueState = hasDueItems ? 'due' : 'notDue';
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="caption" color="onHeroSecondary">
          {greeting}
        </Text>
        <Text variant="pageTitle" color="onHero">
          {t(`home.portal.${dueState}.title`)}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {t(`home.portal.${dueState}.message`)}
        </Text>
      </Column>
      {canOrder && (
        <Button
          icon="repeat-outline"
          label={t('home.portal.reorder')}
          onPress={() => startTransaction({ type: 'order', source: 'lastPurchases' })}
        />
      )}
    </HeroCard>
  );
}
