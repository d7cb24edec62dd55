import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useAccount } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { buildConfirmation, type ConfirmationSource } from '@/lib/confirmation/buildConfirmation';
import { findCustomer } from '@/lib/db/customers';

import { ActionSheet } from './ui/ActionSheet';
import { IconButton } from './ui/IconButton';

const OUTPUT_ICONS = {
  print: 'print-outline',
  share: 'share-outline',
  email: 'mail-outline',
} as const;
const OUTPUTS = ['print', 'share', 'email'] as const;

/** Prints, shares or e-mails a transaction's PDF, unless the company has disabled that. */
export function ConfirmationButton({ record }: { record: ConfirmationSource }) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { printer } = useServices();
  const formatters = useFormatters();
  const { allowPrintEmail } = useCompany();
  const [isOpen, setIsOpen] = useState(false);

  const { mutate: outputConfirmation } = useMutation({
    async mutationFn(output: (typeof OUTPUTS)[number]) {
      const document = await buildConfirmation(database, record, formatters);
      if (output === 'print') return printer.printDocument(document);
      if (output === 'share') return printer.shareDocument(document);
      const recipient =
        record.confirmationEmail ?? (await findCustomer(database, record.customerId))?.email;
      if (!(await printer.emailDocument(document, recipient ?? '')))
        toast.error(t('checkout.pdf.noMailAccount'));
    },
    onError: () => toast.error(t('checkout.pdf.failed')),
  });

  if (!allowPrintEmail) return null;
  return (
    <>
      <IconButton
        icon="print-outline"
        label={t('checkout.pdf.title')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={t('checkout.pdf.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={OUTPUTS.map((output) => ({
          label: t(`checkout.pdf.${output}`),
          icon: OUTPUT_ICONS[output],
          onPress: () => outputConfirmation(output),
        }))}
      />
    </>
  );
}
