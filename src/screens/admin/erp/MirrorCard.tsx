import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { HeroCard } from '@/components/ui/HeroCard';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useColors } from '@/hooks/useTheme';
import type { MirrorReport } from '@/lib/api/generated';

const APPEARANCES: Record<MirrorReport['state'], { icon: IconName; tone: Tone }> = {
  not_configured: { icon: 'link-outline', tone: 'accent' },
  loading: { icon: 'cloud-download-outline', tone: 'accent' },
  ok: { icon: 'checkmark', tone: 'success' },
  failing: { icon: 'alert-circle-outline', tone: 'danger' },
  stale: { icon: 'time-outline', tone: 'warning' },
};

export function MirrorCard({ mirror, children }: { mirror: MirrorReport; children?: ReactNode }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTimeAgo } = useFormatters();
  const { state, lastRefreshAt, isScanPending } = mirror;
  const timeAgo = lastRefreshAt ? formatTimeAgo(lastRefreshAt) : '';
  return (
    <HeroCard>
      <Row accessible gap="md">
        <Column grows>
          <Text variant="caption" color="onHeroSecondary">
            {t('admin.erp.product')}
          </Text>
          <Text variant="pageTitle" color="onHero" aria-live="polite">
            {t(`admin.erp.states.${state}.title`)}
          </Text>
        </Column>
        {isScanPending && state === 'loading' ? (
          <ActivityIndicator aria-label={t('admin.erp.refreshing')} color={colors.primary} />
        ) : (
          <IconTile {...APPEARANCES[state]} size={48} />
        )}
      </Row>
      <Text color="onHeroSecondary">{t(`admin.erp.states.${state}.message`, { timeAgo })}</Text>
      {children}
    </HeroCard>
  );
}
