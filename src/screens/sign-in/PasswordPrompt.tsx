import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useAccount, useUser } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/describeError';
import { signIn, usePasswordPrompt } from '@/stores/session';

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
      isTopmost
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
  return usePasswordPrompt((prompt) => prompt.isOpen) ? <PasswordDialog /> : null;
}
