import { useTranslation } from 'react-i18next';

import { openPasswordPrompt, useSession } from '@/stores/session';

import { Banner } from './ui/Banner';

/** Renders nothing while the session is valid. */
export function SessionExpiredBanner() {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.token === null);
  if (!isExpired) return null;
  return (
    <Banner
      tone="warning"
      message={t('signIn.sessionExpired')}
      action={{ label: t('signIn.submit'), onPress: openPasswordPrompt }}
    />
  );
}
