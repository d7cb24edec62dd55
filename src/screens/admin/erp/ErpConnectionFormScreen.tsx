import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ServerFormScreen } from '@/components/ServerFormScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import {
  checkErpServices,
  type ErpConnectionFields,
  type ErpConnectionUpdateWritable,
  updateErpConnection,
} from '@/lib/api/generated';

import { AdminGuard } from '../AdminGuard';
import { useErpReport } from '../adminQueries';
import { useAdminMutation } from '../useAdminData';
import { useSaveAndLeave } from '../useSaveAndLeave';
import { CheckResultSheet } from './CheckResultSheet';
import { AddressFields, AdvancedFields, LogonFields } from './ConnectionFields';
import { buildConnectionSchema, buildConnectionValues, setConnectionError } from './connectionForm';

/** Longer than the 40 seconds for which the server waits for the ERP. */
const CHECK_TIMEOUT_MS = 50_000;

function ErpConnectionForm({ stored }: { stored: ErpConnectionFields | null }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(buildConnectionSchema(t)),
    defaultValues: buildConnectionValues(stored),
  });
  const { control, handleSubmit, formState } = form;
  const onError = (error: unknown) => setConnectionError(form, t, error);
  const saveConnection = useSaveAndLeave({
    isDirty: formState.isDirty,
    send: (client, body: ErpConnectionUpdateWritable) => updateErpConnection({ client, body }),
    successMessage: t('admin.erp.saved'),
    onError,
  });
  const check = useAdminMutation((client, body: ErpConnectionUpdateWritable) =>
    checkErpServices({ client, body, timeout: CHECK_TIMEOUT_MS }),
  );
  const checkConnection = handleSubmit((body) => {
    Keyboard.dismiss();
    check.mutate(body, { onError });
  });

  return (
    <ServerFormScreen
      title={t(stored ? 'admin.erp.edit' : 'admin.erp.connect')}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      error={formState.errors.root?.message}
      onSubmit={handleSubmit(saveConnection)}
    >
      {!stored && <Banner icon="link-outline" message={t('admin.erp.introduction')} />}
      <LogonFields control={control} stored={stored} />
      <AddressFields control={control} stored={stored} />
      <Button
        variant="secondary"
        icon="pulse-outline"
        label={t('admin.erp.check.start')}
        isLoading={check.isPending}
        onPress={checkConnection}
      />
      <AdvancedFields control={control} />
      {check.data && <CheckResultSheet checks={check.data.data} onClose={check.reset} />}
    </ServerFormScreen>
  );
}

export function ErpConnectionFormScreen() {
  const { t } = useTranslation();
  return (
    <AdminGuard header={<Header title={t('admin.erp.title')} />} query={useErpReport()}>
      {({ connection }) => <ErpConnectionForm stored={connection} />}
    </AdminGuard>
  );
}
