import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Permission } from '@/hooks/useAccount';
import type { CustomerOption, RolePermissions } from '@/lib/api/generated';

export const ROLES = ['rep', 'portal', 'admin'] as const;
export const CUSTOMER_SCOPES = ['all', 'salesperson', 'list'] as const;

type Schema = ReturnType<typeof buildUserSchema>;
export type UserValues = z.input<Schema>;
export type UserSubmission = z.output<Schema>;
export type UserForm = UseFormReturn<UserValues, unknown, UserSubmission>;

export function buildUserSchema(t: TFunction, isNew: boolean) {
  const requiredText = z.string().trim().min(1, t('admin.required'));
  return z
    .object({
      name: requiredText,
      userName: requiredText,
      password: isNew ? z.string().min(1, t('settings.password.required')) : z.string(),
      role: z.enum(ROLES),
      permissions: z.array(z.custom<Permission>()),
      customerScope: z.enum(CUSTOMER_SCOPES),
      allowedCustomers: z.array(z.custom<CustomerOption>()),
      salespersonCode: z.string(),
      isDisabled: z.boolean(),
    })
    .transform(({ allowedCustomers, ...values }) => ({
      ...values,
      allowedCustomerIds: allowedCustomers.map((customer) => customer.id),
    }));
}

export function buildNewUserValues(defaultPermissions: RolePermissions): UserValues {
  return {
    name: '',
    userName: '',
    password: '',
    role: 'rep',
    permissions: defaultPermissions.rep,
    customerScope: 'all',
    allowedCustomers: [],
    salespersonCode: '',
    isDisabled: false,
  };
}
