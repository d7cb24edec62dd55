import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Draft } from '@/domain/draft';
import { normalizeTypedText } from '@/domain/typedText';
import { useCompany } from '@/hooks/useCompany';
import { useCustomer } from '@/hooks/useCustomer';
import { updateDraft } from '@/stores/draft';

function RecipientDialog({
  defaultAddress,
  onClose,
}: {
  defaultAddress: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        address: z
          .string()
          .overwrite(normalizeTypedText)
          .trim()
          .pipe(z.email(t('checkout.email.invalid'))),
      }),
    ),
    defaultValues: { address: defaultAddress },
  });
  const submitForm = handleSubmit(({ address }) => {
    updateDraft({ confirmationEmail: address });
    onClose();
  });
  return (
    <Dialog title={t('checkout.email.title')} message={t('checkout.email.hint')} onClose={onClose}>
      <FormTextField
        control={control}
        name="address"
        label={t('checkout.email.address')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Row gap="md">
        <Button grows variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button grows label={t('common.done')} onPress={submitForm} />
      </Row>
    </Dialog>
  );
}

export function EmailConfirmationCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { allowPrintEmail } = useCompany();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { data: customer } = useCustomer(draft.customerId);
  if (!allowPrintEmail) return null;
  return (
    <>
      <RowCard>
        <SwitchRow
          title={t('checkout.email.title')}
          subtitle={draft.confirmationEmail ?? t('checkout.email.hint')}
          leading={<IconTile icon="mail-outline" />}
          value={draft.confirmationEmail !== null}
          onChange={(isOn) =>
            isOn ? setIsDialogOpen(true) : updateDraft({ confirmationEmail: null })
          }
        />
      </RowCard>
      {isDialogOpen && (
        <RecipientDialog
          defaultAddress={customer?.email ?? ''}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
