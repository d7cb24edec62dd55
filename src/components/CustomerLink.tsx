import { StackActions, useNavigation } from '@react-navigation/native';

import { hasErpNumber } from '@/lib/db/customers';
import { joinDetails } from '@/lib/formatters';

import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

interface CustomerLinkProps {
  customer: { id: string; localId: string | null; name: string };
  /** What the customer is to the record on this screen. */
  relation: string;
}

export function CustomerLink({ customer, relation }: CustomerLinkProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={customer.name}
      subtitle={joinDetails(relation, hasErpNumber(customer) && customer.id)}
      leading={<IconTile icon="business-outline" />}
      hasChevron
      // `navigate` would replace an open customer, to which Back has to return.
      onPress={() =>
        navigation.dispatch(StackActions.push('CustomerDetail', { customerId: customer.id }))
      }
    />
  );
}
