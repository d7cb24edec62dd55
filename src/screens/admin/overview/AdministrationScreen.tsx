import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/navigation/types';

import {
  useCompanySettings,
  useErpReport,
  useSubmissionCounts,
  useUnresolvedPayments,
  useUsers,
} from '../adminQueries';
import { AdminScreen } from '../AdminScreen';
import { combineQueries } from '../combineQueries';
import { MirrorCard } from '../erp/MirrorCard';
import { AttentionSection } from './AttentionSection';
import { SetupSection } from './SetupSection';

const AREA_GROUPS = [
  {
    name: 'manage',
    areas: [
      { route: 'Users', name: 'users', icon: 'people-outline' },
      { route: 'Devices', name: 'devices', icon: 'phone-portrait-outline' },
      { route: 'CompanySettings', name: 'company', icon: 'options-outline' },
      { route: 'ErpConnection', name: 'erp', icon: 'server-outline' },
    ],
  },
  {
    name: 'activity',
    areas: [
      { route: 'Submissions', name: 'submissions', icon: 'file-tray-outline' },
      { route: 'CardPayments', name: 'payments', icon: 'card-outline' },
      { route: 'AuditLog', name: 'audit', icon: 'reader-outline' },
    ],
  },
] as const;

export function AdministrationScreen({ navigation }: ScreenProps<'Administration'>) {
  const { t } = useTranslation();
  const query = combineQueries(
    useErpReport(),
    useCompanySettings(),
    useUsers(),
    useSubmissionCounts(),
    useUnresolvedPayments(),
  );
  const companyName = query.data?.[1].name;
  return (
    <AdminScreen header={<Header title={t('admin.title')} subtitle={companyName} />} query={query}>
      {([{ connection, mirror }, company, users, submissionCounts, payments], refreshProps) => (
        <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
          <MirrorCard mirror={mirror}>
            {(mirror.state === 'failing' || mirror.state === 'stale') && (
              <Button
                label={t('admin.erp.seeDetails')}
                onPress={() => navigation.navigate('ErpConnection')}
              />
            )}
          </MirrorCard>
          <SetupSection
            hasConnection={connection !== null}
            hasCompanyName={company.name !== ''}
            hasOtherUsers={users.length > 1}
          />
          {connection && (
            <AttentionSection
              submissionCounts={submissionCounts}
              paymentCount={payments.length}
              warningCount={mirror.warnings.length}
            />
          )}
          {AREA_GROUPS.map((group) => (
            <Section key={group.name} title={t(`admin.groups.${group.name}`)}>
              <RowCard>
                {group.areas.map(({ route, name, icon }) => (
                  <ListRow
                    key={route}
                    title={t(`admin.${name}.title`)}
                    subtitle={t(`admin.${name}.description`)}
                    leading={<IconTile icon={icon} />}
                    hasChevron
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </RowCard>
            </Section>
          ))}
        </ScrollContent>
      )}
    </AdminScreen>
  );
}
