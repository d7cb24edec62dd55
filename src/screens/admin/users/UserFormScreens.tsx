import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ServerFormScreen } from '@/components/ServerFormScreen';
import { Header } from '@/components/ui/Header';
import {
  type AdminLookups,
  createUser,
  getUser,
  type ManagedUserDetail,
  updateUser,
} from '@/lib/api/generated';
import { setServerError } from '@/lib/forms';
import type { ScreenProps } from '@/navigation/types';

import { AdminGuard } from '../AdminGuard';
import { useLookups } from '../adminQueries';
import { combineQueries } from '../combineQueries';
import { useAdminQuery } from '../useAdminData';
import { useSaveAndLeave } from '../useSaveAndLeave';
import { AccountSection } from './AccountSection';
import { CustomerAccessSection } from './CustomerAccessSection';
import { PermissionSections } from './PermissionSections';
import { ProfileFields } from './ProfileFields';
import { buildNewUserValues, buildUserSchema, type UserSubmission } from './userForm';

function UserEditor({ user, lookups }: { user?: ManagedUserDetail; lookups: AdminLookups }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(buildUserSchema(t, !user)),
    defaultValues: user
      ? { ...user, password: '' }
      : buildNewUserValues(lookups.defaultPermissions),
  });
  const { control, handleSubmit, setError, formState } = form;
  const saveUser = useSaveAndLeave({
    isDirty: formState.isDirty,
    send: (client, { userName, password, ...access }: UserSubmission) =>
      user
        ? updateUser({ client, path: { user_id: user.id }, body: access })
        : createUser({ client, body: { ...access, userName, password } }),
    successMessage: t(user ? 'admin.users.saved' : 'admin.users.created'),
    onError: (error) =>
      setServerError(setError, error, {
        user_name_taken: 'userName',
        password_too_short: 'password',
        password_too_long: 'password',
        salesperson_required: 'salespersonCode',
      }),
  });
  const { root, salespersonCode } = formState.errors;

  return (
    <ServerFormScreen
      title={user?.name ?? t('admin.users.new')}
      subtitle={user?.userName}
      submitLabel={t(user ? 'common.save' : 'admin.users.create')}
      isSubmitting={formState.isSubmitting}
      // A picker takes no focus, so its error could be out of view.
      error={(root ?? salespersonCode)?.message}
      onSubmit={handleSubmit(saveUser)}
    >
      <ProfileFields form={form} isNew={!user} defaultPermissions={lookups.defaultPermissions} />
      <CustomerAccessSection control={control} salespeople={lookups.salespeople} />
      {user && <AccountSection control={control} user={user} />}
      <PermissionSections control={control} defaultPermissions={lookups.defaultPermissions} />
    </ServerFormScreen>
  );
}

export function NewUserScreen() {
  const { t } = useTranslation();
  return (
    <AdminGuard header={<Header title={t('admin.users.new')} />} query={useLookups()}>
      {(lookups) => <UserEditor lookups={lookups} />}
    </AdminGuard>
  );
}

export function EditUserScreen({ route }: ScreenProps<'EditUser'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const userQuery = useAdminQuery(['user', userId], (client) =>
    getUser({ client, path: { user_id: userId } }),
  );
  const query = combineQueries(userQuery, useLookups());
  return (
    <AdminGuard header={<Header title={t('admin.users.edit')} />} query={query}>
      {([user, lookups]) => <UserEditor user={user} lookups={lookups} />}
    </AdminGuard>
  );
}
