import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { InitialsTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { type CustomerOption, searchCustomers } from '@/lib/api/generated';
import { describeError } from '@/lib/describeError';

import { useAdminQuery } from '../useAdminData';

const MAX_SUGGESTION_COUNT = 6;

interface AllowedCustomersProps {
  customers: CustomerOption[];
  onChange: (customers: CustomerOption[]) => void;
}

/** Searches on the server, because the administrator's own device may hold fewer customers. */
function Suggestions({ search, customers, onChange }: AllowedCustomersProps & { search: string }) {
  const { t } = useTranslation();
  const { data, error } = useAdminQuery(
    ['customers', search],
    (client) => searchCustomers({ client, query: { search } }),
    { placeholderData: keepPreviousData },
  );
  if (error) return <ListRow title={describeError(error)} titleColor="danger" />;
  if (!data) return <ListRow title={t('common.loading')} titleColor="textSecondary" />;
  const suggestions = data.filter(({ id }) => !customers.some((customer) => customer.id === id));
  if (suggestions.length === 0)
    return <ListRow title={t('common.noMatches.title')} titleColor="textSecondary" />;
  return suggestions
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((customer) => (
      <ListRow
        key={customer.id}
        title={customer.name}
        subtitle={customer.id}
        leading={<InitialsTile name={customer.name} tone="neutral" />}
        trailing={<Icon name="add-circle" size={26} color="accent" />}
        onPress={() => onChange([...customers, customer])}
      />
    ));
}

export function AllowedCustomers({ customers, onChange }: AllowedCustomersProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <>
      <RowCard>
        {customers.map((customer) => (
          <ListRow
            key={customer.id}
            title={customer.name}
            subtitle={customer.id}
            leading={<InitialsTile name={customer.name} />}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={t('admin.users.removeCustomer', { name: customer.name })}
                onPress={() => onChange(customers.filter(({ id }) => id !== customer.id))}
              />
            }
          />
        ))}
        <View style={styles.search}>
          <SearchField
            placeholder={t('admin.users.addCustomer')}
            maxLength={100}
            value={search}
            onChangeText={setSearch}
          />
        </View>
        {search.trim() !== '' && (
          <Suggestions
            search={search}
            customers={customers}
            onChange={(selection) => {
              onChange(selection);
              setSearch('');
            }}
          />
        )}
      </RowCard>
      {customers.length === 0 && <Banner tone="warning" message={t('admin.users.noCustomers')} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.md },
});
