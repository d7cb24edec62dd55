import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '@/components/SessionExpiredBanner';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Header } from '@/components/ui/Header';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile, InitialsTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useSignOut } from '@/hooks/useSignOut';
import { joinDetails } from '@/lib/formatters';
import type { ScreenProps } from '@/navigation/types';

import { AppLockRow } from './AppLockRow';
import { DisplaySection, TransactionsSection } from './PreferenceSections';

function ProfileCard() {
  const { t } = useTranslation();
  const { name, userName, role } = useUser();
  return (
    <HeroCard>
      <Row accessible gap="md">
        <InitialsTile name={name} />
        <Column grows>
          <Text variant="header" color="onHero">
            {name}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {joinDetails(userName, t(`admin.roles.${role}`))}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}

function AboutSection() {
  const { t } = useTranslation();
  const companyName = useCompany().name;
  const { serverUrl } = useAccount();
  const version = Constants.expoConfig?.version;
  return (
    <Section title={t('settings.sections.about')}>
      <RowCard>
        {companyName ? <FactRow label={t('settings.about.company')} value={companyName} /> : null}
        <FactRow label={t('settings.about.server')} value={serverUrl} />
        {version ? <FactRow label={t('settings.about.version')} value={version} /> : null}
      </RowCard>
    </Section>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const confirmSignOut = useSignOut();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <ProfileCard />
        <SessionExpiredBanner />
        {isAdmin && (
          <RowCard>
            <ListRow
              title={t('admin.title')}
              subtitle={t('settings.administrationDescription')}
              leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
              hasChevron
              onPress={() => navigation.navigate('Administration')}
            />
          </RowCard>
        )}
        <DisplaySection />
        <TransactionsSection />
        <Section title={t('settings.sections.security')}>
          <RowCard>
            <AppLockRow />
            <ListRow
              title={t('settings.password.title')}
              leading={<IconTile icon="key-outline" />}
              hasChevron
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </RowCard>
        </Section>
        <AboutSection />
        <Button
          variant="danger"
          icon="log-out-outline"
          label={t('settings.signOut.label')}
          onPress={confirmSignOut}
        />
      </ScrollContent>
    </Screen>
  );
}
