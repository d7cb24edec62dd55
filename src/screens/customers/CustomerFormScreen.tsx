import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { NoPermissionState } from '@/components/NoPermissionState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useAccount, usePermission, useUser } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type CustomerFields, savePendingCustomer } from '@/lib/db/pendingCustomers';
import { describeError, describeErrorCode } from '@/lib/describeError';
import { playSuccessHaptic } from '@/lib/device/haptics';
import type { ScreenProps } from '@/navigation/types';

import { AccountFields, AddressFields, IdentityFields } from './CustomerFormFields';
import { buildCustomerSchema } from './customerSchema';
import { DuplicateWarning } from './DuplicateWarning';

function useDefaultFields(): CustomerFields {
  const { defaultTaxSchedule, defaultTermsCode, defaultPriceLevel } = useCompany();
  return {
    name: '',
    phone: '',
    email: '',
    address1: '',
    address2: '',
    city: '',
    addressState: '',
    zip: '',
    country: '',
    salespersonCode: useUser().salespersonCode,
    taxSchedule: defaultTaxSchedule,
    termsCode: defaultTermsCode,
    priceLevel: defaultPriceLevel,
  };
}

/** Creates a customer, or edits one that the ERP has not accepted yet. */
export function CustomerFormScreen({ navigation, route }: ScreenProps<'CustomerForm'>) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const canCreateCustomer = usePermission('create_customer');
  const pending = route.params?.pending;
  const [localId] = useState(() => pending?.localId ?? randomUUID());
  const defaultFields = useDefaultFields();
  const form = useForm<CustomerFields>({
    resolver: zodResolver(buildCustomerSchema(t)),
    defaultValues: pending ?? defaultFields,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);

  async function saveCustomer(fields: CustomerFields) {
    if (!(await savePendingCustomer(database, localId, fields))) {
      form.setError('root', { message: t('customers.pending.alreadySent') });
      return;
    }
    playSuccessHaptic();
    releaseGuard();
    if (pending) navigation.goBack();
    else navigation.replace('CustomerDetail', { customerId: localId });
  }

  const submitForm = form.handleSubmit(
    (fields) =>
      saveCustomer(fields).catch((error: unknown) =>
        form.setError('root', { message: describeError(error) }),
      ),
    // A picker cannot take the focus, so its error may be off the screen.
    ({ salespersonCode }) => salespersonCode?.message && toast.error(salespersonCode.message),
  );

  const header = <Header title={t(pending ? 'customers.form.edit' : 'customers.form.new')} />;
  if (!canCreateCustomer) {
    return (
      <Screen header={header}>
        <NoPermissionState />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
          <Button label={t('customers.form.save')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent>
        {pending?.state === 'failed' && pending.errorCode && (
          <Banner
            tone="danger"
            message={describeErrorCode(pending.errorCode, pending.errorParams)}
          />
        )}
        <IdentityFields form={form} />
        <DuplicateWarning control={form.control} localId={localId} />
        <AddressFields form={form} />
        <AccountFields form={form} />
      </ScrollContent>
    </Screen>
  );
}
