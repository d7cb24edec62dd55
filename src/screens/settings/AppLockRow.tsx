import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { showErrorToast } from '@/components/ui/errorToast';
import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/stores/settings';

/** Both directions need the owner, so a lock is never one that they cannot pass. */
export function AppLockRow() {
  const { t } = useTranslation();
  const services = useServices();
  const isEnabled = useSettings((settings) => settings.isAppLockEnabled);
  const { mutate: toggleLock, isPending } = useMutation({
    mutationFn: () => services.authenticateOwner(t('settings.appLock.confirmPrompt')),
    onSuccess(result) {
      if (result === 'refused') return;
      if (result === 'unavailable' && !isEnabled) toast.error(t('settings.appLock.unavailable'));
      else useSettings.setState({ isAppLockEnabled: !isEnabled });
    },
    onError: showErrorToast,
  });
  return (
    <SwitchRow
      title={t('settings.appLock.title')}
      subtitle={t('settings.appLock.description')}
      leading={<IconTile icon="finger-print-outline" />}
      value={isEnabled}
      isDisabled={isPending}
      onChange={() => toggleLock()}
    />
  );
}
