import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Stack';
import { MAX_HOTLIST_NAME_LENGTH, type Hotlist } from '@/domain/hotlists';

interface HotlistNameDialogProps {
  title: string;
  initialName?: string;
  /** The lists whose names are taken. */
  otherLists: Hotlist[];
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function HotlistNameDialog({
  title,
  initialName = '',
  otherLists,
  onSave,
  onClose,
  children,
}: HotlistNameDialogProps) {
  const { t } = useTranslation();
  const isAvailable = (name: string) =>
    otherLists.every((hotlist) => hotlist.name.toLowerCase() !== name.toLowerCase());
  const schema = z.object({
    name: z
      .string()
      .trim()
      .min(1, t('hotlists.nameRequired'))
      .refine(isAvailable, t('hotlists.nameTaken')),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(({ name }) => onSave(name));
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <FormTextField
        control={control}
        name="name"
        label={t('hotlists.name')}
        autoFocus
        selectTextOnFocus
        maxLength={MAX_HOTLIST_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <Row gap="md">
        <Button grows variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button
          grows
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={submitName}
        />
      </Row>
    </Dialog>
  );
}
