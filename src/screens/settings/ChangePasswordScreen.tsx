import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { z } from 'zod';

import { ServerFormScreen } from '@/components/ServerFormScreen';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { changePassword } from '@/lib/api/generated';
import { setServerError } from '@/lib/forms';
import type { ScreenProps } from '@/navigation/types';

function buildSchema(t: TFunction) {
  return z
    .object({
      currentPassword: z.string().min(1, t('signIn.errors.password')),
      newPassword: z.string().min(1, t('settings.password.required')),
      repeatedPassword: z.string(),
    })
    .refine((values) => values.newPassword === values.repeatedPassword, {
      path: ['repeatedPassword'],
      message: t('settings.password.mismatch'),
    });
}

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { client } = useAccount();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(buildSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async ({ currentPassword, newPassword }) => {
    try {
      await changePassword({ client, body: { currentPassword, newPassword } });
      toast.success(t('settings.password.changed'));
      releaseGuard();
      navigation.goBack();
    } catch (error) {
      setServerError(setError, error, {
        wrong_password: 'currentPassword',
        password_too_short: 'newPassword',
        password_too_long: 'newPassword',
      });
    }
  });

  return (
    <ServerFormScreen
      title={t('settings.password.title')}
      submitLabel={t('settings.password.title')}
      isSubmitting={formState.isSubmitting}
      error={formState.errors.root?.message}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          control={control}
          name="currentPassword"
          label={t('settings.password.current')}
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormTextField
          control={control}
          name="newPassword"
          label={t('settings.password.new')}
          hint={t('settings.password.hint')}
          isPassword
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('repeatedPassword')}
        />
        <FormTextField
          control={control}
          name="repeatedPassword"
          label={t('settings.password.repeat')}
          isPassword
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Banner tone="neutral" message={t('settings.password.otherDevices')} />
    </ServerFormScreen>
  );
}
