import { useTranslation } from 'react-i18next';

import { countUnsentWork } from '@/lib/db/unsentWork';
import { requestConfirmation } from '@/stores/confirmation';
import { signOut } from '@/stores/session';

import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Returns the function that asks, with a warning about unsent work, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { database } = useAccount();

  return async () => {
    const count = await countUnsentWork(database);
    const isConfirmed = await requestConfirmation({
      title: count > 0 ? t('settings.signOut.unsentTitle', { count }) : t('settings.signOut.title'),
      message: t(count > 0 ? 'settings.signOut.unsentMessage' : 'settings.signOut.message'),
      confirmLabel: t(count > 0 ? 'settings.signOut.confirmUnsent' : 'settings.signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut(services);
  };
}
