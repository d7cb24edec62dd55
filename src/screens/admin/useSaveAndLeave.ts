import { useNavigation } from '@react-navigation/native';
import { toast } from 'sonner-native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ApiClient } from '@/lib/api/client';

import { useAdminMutation } from './useAdminData';

interface SaveOptions<Values> {
  isDirty: boolean;
  send: (client: ApiClient, values: Values) => Promise<unknown>;
  successMessage: string;
  onError: (error: unknown) => void;
}

/** Returns a form's submit handler, and guards its unsaved input until that succeeds. */
export function useSaveAndLeave<Values>(options: SaveOptions<Values>) {
  const navigation = useNavigation();
  const releaseGuard = useDiscardGuard(options.isDirty);
  const { mutateAsync } = useAdminMutation(options.send);

  function leaveForm() {
    toast.success(options.successMessage);
    releaseGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (values: Values) => mutateAsync(values).then(leaveForm, options.onError);
}
