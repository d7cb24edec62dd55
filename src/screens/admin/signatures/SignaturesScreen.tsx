import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoMatchesState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { CardList } from '@/components/ui/RecordList';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { useFormatters } from '@/hooks/useFormatters';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { listSignatures } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';
import type { ScreenProps } from '@/navigation/types';

import { AdminScreen } from '../AdminScreen';
import { useAdminPages } from '../useAdminData';
import { describeSignedDocument } from './describeSignedDocument';
import { SignatureDetail } from './SignatureDetail';

const MAX_SEARCH_LENGTH = 100;

function SignaturesState({ name }: { name: 'empty' | 'choose' }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="create-outline"
      tone="neutral"
      title={t(`admin.signatures.${name}.title`)}
      message={t(`admin.signatures.${name}.message`)}
    />
  );
}

export function SignaturesScreen({ navigation }: ScreenProps<'Signatures'>) {
  const { t } = useTranslation();
  const { formatFullDate, formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim().slice(0, MAX_SEARCH_LENGTH);
  const query = useAdminPages(
    ['signatures', search],
    (client, offset) => listSignatures({ client, query: { search, offset: offset ?? 0 } }),
    (page) => page.nextOffset,
  );
  const rows = query.data?.flatMap((page) => page.signatures) ?? [];
  const { selectedId, selectRecord } = useSplitSelection((signatureId) =>
    navigation.navigate('SignatureDetail', { signatureId }),
  );

  const header = (
    <Header title={t('admin.signatures.title')}>
      <SearchField
        placeholder={t('admin.signatures.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </Header>
  );
  const list = (
    <AdminScreen header={header} query={query}>
      {(_, refreshProps) => {
        if (rows.length === 0 && search)
          return <NoMatchesState onClear={() => setSearchText('')} />;
        if (rows.length === 0) return <SignaturesState name="empty" />;
        return (
          <CardList
            {...refreshProps}
            rows={rows}
            getKey={(signature) => signature.id}
            getSectionTitle={(signature) => formatFullDate(signature.signedAt)}
            onEndReached={query.loadNextPage}
            renderRow={(signature) => (
              <ListRow
                title={signature.customerName}
                subtitle={joinDetails(describeSignedDocument(signature), signature.signer)}
                leading={<IconTile icon="create-outline" />}
                value={formatMoney(signature.signedTotal)}
                isSelected={signature.id === selectedId}
                onPress={() => selectRecord(signature.id)}
              />
            )}
          />
        );
      }}
    </AdminScreen>
  );
  const detail = selectedId ? (
    <SignatureDetail key={selectedId} signatureId={selectedId} hasBackButton={false} />
  ) : (
    rows.length > 0 && <SignaturesState name="choose" />
  );
  return <SplitView list={list} detail={detail} />;
}
