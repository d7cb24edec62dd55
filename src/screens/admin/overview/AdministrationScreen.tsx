import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ScrollContent } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { useIsTablet } from '@/hooks/useIsTablet';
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
import { AreaSections } from './AreaSections';
import { AttentionSection } from './AttentionSection';
import { SetupSection } from './SetupSection';

export function AdministrationScreen({ navigation }: ScreenProps<'Administration'>) {
  const { t } = useTranslation();
  const query = combineQueries(
    useErpReport(),
    useCompanySettings(),
    useUsers(),
    useSubmissionCounts(),
    useUnresolvedPayments(),
  );
  const isTablet = useIsTablet();
  const Columns = isTablet ? Row : Column;
  const companyName = query.data?.[1].name;
  return (
    <AdminScreen header={<Header title={t('admin.title')} subtitle={companyName} />} query={query}>
      {([{ connection, mirror }, company, users, submissionCounts, payments], refreshProps) => (
        <ScrollContent isWide={isTablet} refreshControl={<RefreshControl {...refreshProps} />}>
          <Columns gap={isTablet ? 'xl' : 'md'} align={isTablet ? 'flex-start' : 'stretch'}>
            <Column gap="md" grows={isTablet}>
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
            </Column>
            <Column gap="md" grows={isTablet}>
              <AreaSections />
            </Column>
          </Columns>
        </ScrollContent>
      )}
    </AdminScreen>
  );
}
