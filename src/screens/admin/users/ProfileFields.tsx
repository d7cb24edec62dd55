import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RolePermissions } from '@/lib/api/generated';

import { ROLES, type UserForm, type UserValues } from './userForm';

interface ProfileFieldsProps {
  form: UserForm;
  isNew: boolean;
  defaultPermissions: RolePermissions;
}

const MAX_NAME_LENGTH = 100;

export function ProfileFields({ form, isNew, defaultPermissions }: ProfileFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const { value: role, onChange } = useController({ control, name: 'role' }).field;

  function changeRole(newRole: UserValues['role']) {
    if (newRole === role) return;
    onChange(newRole);
    setValue('permissions', defaultPermissions[newRole], { shouldDirty: true });
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('admin.fields.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      {isNew && (
        <>
          <FormTextField
            control={control}
            name="userName"
            label={t('admin.fields.userName')}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            maxLength={MAX_NAME_LENGTH}
          />
          <FormTextField
            control={control}
            name="password"
            label={t('signIn.password')}
            hint={t('admin.users.passwordHint')}
            autoComplete="off"
            isPassword
          />
        </>
      )}
      <Field label={t('admin.fields.role')} hint={t(`admin.users.roleHints.${role}`)}>
        <SegmentedControl
          options={ROLES.map((value) => ({ value, label: t(`admin.users.shortRoles.${value}`) }))}
          value={role}
          onChange={changeRole}
        />
      </Field>
    </Card>
  );
}
