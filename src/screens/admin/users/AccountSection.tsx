import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { useUser } from '@/hooks/useAccount';
import { type ManagedUser, resetPassword } from '@/lib/api/generated';
import { describeError } from '@/lib/describeError';

import { useDeviceSessions } from '../adminQueries';
import { FormSwitchRow } from '../FormControls';
import { SubmitDialog } from '../SubmitDialog';
import { useAdminMutation } from '../useAdminData';
import type { UserForm } from './userForm';

function ResetPasswordDialog({ user, onClose }: { user: ManagedUser; onClose: () => void }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const { mutate, isPending, error } = useAdminMutation((client) =>
    resetPassword({ client, path: { user_id: user.id }, body: { password } }),
  );

  function submitPassword() {
    mutate(undefined, {
      onSuccess() {
        toast.success(t('settings.password.changed'));
        onClose();
      },
    });
  }

  return (
    <SubmitDialog
      title={t('admin.users.resetPassword')}
      message={t('admin.users.resetPasswordMessage', { name: user.name })}
      submitLabel={t('admin.users.setPassword')}
      isSubmitting={isPending}
      onSubmit={submitPassword}
      onClose={onClose}
    >
      <TextField
        label={t('settings.password.new')}
        hint={t('settings.password.hint')}
        isPassword
        autoFocus
        autoComplete="off"
        value={password}
        error={error && describeError(error)}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </SubmitDialog>
  );
}

interface AccountSectionProps {
  control: UserForm['control'];
  user: ManagedUser;
}

export function AccountSection({ control, user }: AccountSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSelf = useUser().id === user.id;
  const sessions = useDeviceSessions().data?.filter((session) => session.userId === user.id);
  const [isResetting, setIsResetting] = useState(false);
  return (
    <Section title={t('admin.users.account')}>
      <RowCard>
        <ListRow
          title={t(isSelf ? 'settings.password.title' : 'admin.users.resetPassword')}
          hasChevron
          onPress={() => (isSelf ? navigation.navigate('ChangePassword') : setIsResetting(true))}
        />
        <ListRow
          title={t('admin.devices.title')}
          value={sessions && String(sessions.length)}
          hasChevron
          onPress={() => navigation.navigate('Devices', { userId: user.id })}
        />
        <FormSwitchRow
          control={control}
          name="isDisabled"
          label={t('admin.users.disable')}
          hint={t('admin.users.disableHint')}
        />
      </RowCard>
      {isResetting && <ResetPasswordDialog user={user} onClose={() => setIsResetting(false)} />}
    </Section>
  );
}
