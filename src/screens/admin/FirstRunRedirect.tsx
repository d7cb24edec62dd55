import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getErpConnection } from '@/lib/api/generated';

import { useAdminQuery } from './useAdminData';

/** Opens the ERP connection form for an administrator whose server has no connection yet. */
export function FirstRunRedirect() {
  const navigation = useNavigation();
  const { data } = useAdminQuery(['firstRun'], (client) => getErpConnection({ client }));
  const needsConnection = data?.connection === null;

  useEffect(() => {
    if (!needsConnection) return;
    navigation.navigate('Administration', undefined, { pop: true });
    navigation.navigate('ErpConnectionForm');
  }, [needsConnection, navigation]);

  return null;
}
