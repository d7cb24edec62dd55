import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/describeError';
import { useIsOnline } from '@/stores/connectivity';
import { openPasswordPrompt, signIn, usePasswordPrompt, useSession } from '@/stores/session';

function closePrompt() {
  usePasswordPrompt.setState({ isOpen: false });
}

function PasswordDialog() {
  const { t } = useTranslation();
  const services = useServices();
  const { serverUrl } = useAccount();
  const { userName } = useUser();
  const [password, setPassword] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signIn(services, { serverUrl, userName, password }),
  });
  const canSubmit = password !== '' && !isPending;

  return (
    <Dialog
      title={t('signIn.prompt.title')}
      message={t('signIn.prompt.message', { userName })}
      onClose={closePrompt}
    >
      <TextField
        label={t('signIn.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        value={password}
        error={error && describeError(error)}
        onChangeText={setPassword}
        onSubmitEditing={() => canSubmit && mutate()}
      />
      <Column gap="sm">
        <Button
          label={t('signIn.submit')}
          isDisabled={password === ''}
          isLoading={isPending}
          onPress={mutate}
        />
        <Button variant="secondary" label={t('signIn.prompt.later')} onPress={closePrompt} />
      </Column>
    </Dialog>
  );
}

/** Asks for the password after a 401. Dismissing it leaves all offline work available. */
export function PasswordPrompt() {
  const isExpired = useSession((session) => session.token === null);
  const isOnline = useIsOnline();

  // Nothing is sent without a session, so the prompt returns on reconnect and on foreground.
  useEffect(() => {
    if (!isExpired || !isOnline) return;
    openPasswordPrompt();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') openPasswordPrompt();
    });
    return () => subscription.remove();
  }, [isExpired, isOnline]);

  return usePasswordPrompt((prompt) => prompt.isOpen) ? <PasswordDialog /> : null;
}
