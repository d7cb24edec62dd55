import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Stack';
import { parseServerAddress } from '@/domain/serverAddress';
import { useServices } from '@/hooks/useServices';
import { describeError } from '@/lib/describeError';
import { buildParsedField } from '@/lib/forms';
import { signIn, useSession } from '@/stores/session';

function buildSchema(t: TFunction) {
  return z.object({
    serverUrl: buildParsedField((text) => {
      const { url, error } = parseServerAddress(text);
      return { value: url, message: error && t(`signIn.errors.${error}`) };
    }),
    userName: z.string().trim().min(1, t('signIn.errors.userName')),
    password: z.string().min(1, t('signIn.errors.password')),
  });
}

export function SignInForm() {
  const { t } = useTranslation();
  const services = useServices();
  const { serverUrl, userName } = useSession.getState();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(buildSchema(t)),
    defaultValues: { serverUrl, userName, password: '' },
  });
  const submitForm = handleSubmit((credentials) =>
    signIn(services, credentials).catch((error: unknown) =>
      setError('root', { message: describeError(error) }),
    ),
  );
  const failure = formState.errors.root?.message;

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="serverUrl"
        label={t('signIn.serverAddress')}
        placeholder={t('signIn.serverAddressExample')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('userName')}
      />
      <FormTextField
        control={control}
        name="userName"
        label={t('signIn.userName')}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('signIn.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button label={t('signIn.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />
    </Column>
  );
}
