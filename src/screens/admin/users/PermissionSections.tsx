import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Permission } from '@/hooks/useAccount';
import type { RolePermissions } from '@/lib/api/generated';

import type { UserForm } from './userForm';

/** A permission's name starts with its group. */
const GROUPS = ['create', 'view', 'override'] as const;

interface PermissionSectionsProps {
  control: UserForm['control'];
  defaultPermissions: RolePermissions;
}

export function PermissionSections({ control, defaultPermissions }: PermissionSectionsProps) {
  const { t } = useTranslation();
  const roleDefaults = defaultPermissions[useWatch({ control, name: 'role' })];
  const { value: granted, onChange } = useController({ control, name: 'permissions' }).field;
  const allPermissions = defaultPermissions.admin;
  const isCustomized = allPermissions.some(
    (permission) => granted.includes(permission) !== roleDefaults.includes(permission),
  );

  function setPermission(changed: Permission, isGranted: boolean) {
    onChange(
      allPermissions.filter((name) => (name === changed ? isGranted : granted.includes(name))),
    );
  }

  return (
    <>
      {GROUPS.map((group) => (
        <Section key={group} title={t(`admin.users.permissionGroups.${group}`)}>
          <RowCard>
            {allPermissions
              .filter((permission) => permission.startsWith(group))
              .map((permission) => (
                <SwitchRow
                  key={permission}
                  title={t(`admin.permissions.${permission}`)}
                  value={granted.includes(permission)}
                  onChange={(isGranted) => setPermission(permission, isGranted)}
                />
              ))}
          </RowCard>
        </Section>
      ))}
      {isCustomized && (
        <Button
          variant="text"
          label={t('admin.users.resetPermissions')}
          onPress={() => onChange(roleDefaults)}
        />
      )}
    </>
  );
}
