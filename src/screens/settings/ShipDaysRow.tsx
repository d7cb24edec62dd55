import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { MAX_SHIP_DAYS } from '@/domain/dates';
import { useCompany } from '@/hooks/useCompany';
import { joinDetails } from '@/lib/formatters';
import { buildIntegerSchema } from '@/lib/forms';
import { useSettings } from '@/stores/settings';

function ShipDaysDialog({ initialDays, onClose }: { initialDays: number; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialDays));
  const [error, setError] = useState<string>();

  function saveShipDays(shipDays: number | null) {
    useSettings.setState({ shipDays });
    onClose();
  }

  function submitText() {
    const result = buildIntegerSchema(t, 0, MAX_SHIP_DAYS).safeParse(text);
    if (result.success) saveShipDays(result.data);
    else setError(result.error.issues[0]?.message);
  }

  return (
    <Dialog title={t('settings.shipDays.title')} onClose={onClose}>
      <TextField
        label={t('settings.shipDays.label')}
        hint={t('settings.shipDays.hint')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Column gap="sm">
        <Button label={t('common.save')} onPress={submitText} />
        <Button
          variant="secondary"
          label={t('settings.shipDays.useDefault')}
          onPress={() => saveShipDays(null)}
        />
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}

export function ShipDaysRow() {
  const { t } = useTranslation();
  const ownDays = useSettings((settings) => settings.shipDays);
  const companyDays = useCompany().shipDays;
  const count = ownDays ?? companyDays;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.shipDays.title')}
        subtitle={joinDetails(
          count === 0 ? t('settings.shipDays.sameDay') : t('settings.shipDays.ahead', { count }),
          ownDays === null && t('settings.shipDays.isDefault'),
        )}
        leading={<IconTile icon="calendar-outline" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShipDaysDialog initialDays={count} onClose={() => setIsOpen(false)} />}
    </>
  );
}
