import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/stores/connectivity';

import { Banner } from './ui/Banner';
import { Button } from './ui/Button';
import { Header } from './ui/Header';
import { Screen, ScrollContent } from './ui/Screen';

interface ServerFormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error?: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A form that the server saves. Offline, it keeps its input and says why it cannot be sent. */
export function ServerFormScreen({
  title,
  subtitle,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
  children,
}: ServerFormScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const footer = (
    <>
      {!isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('errors.offline')} />
      )}
      {isOnline && error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={submitLabel}
        isDisabled={!isOnline}
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen header={<Header title={title} subtitle={subtitle} />} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
