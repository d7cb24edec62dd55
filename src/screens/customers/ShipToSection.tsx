import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { formatLocality, formatStreet } from '@/domain/addresses';
import { useContactActions } from '@/hooks/useContactActions';
import type { ShipToRow } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatters';

export function ShipToSection({ shipTos }: { shipTos: ShipToRow[] }) {
  const { t } = useTranslation();
  if (shipTos.length === 0) return null;
  return (
    <Section title={t('customers.shipTos.title')}>
      <RowCard>
        {shipTos.map((shipTo) => (
          <ShipToListRow key={shipTo.id} shipTo={shipTo} />
        ))}
      </RowCard>
    </Section>
  );
}

function ShipToListRow({ shipTo }: { shipTo: ShipToRow }) {
  const { t } = useTranslation();
  const name = shipTo.name || shipTo.code;
  const { callPhone, showMap } = useContactActions({ ...shipTo, email: '', location: shipTo });
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(formatStreet(shipTo), formatLocality(shipTo))}
      trailing={
        <Row gap="sm">
          {callPhone && (
            <IconButton
              variant="accent"
              icon="call-outline"
              label={t('customers.shipTos.call', { name })}
              onPress={callPhone}
            />
          )}
          {showMap && (
            <IconButton
              variant="accent"
              icon="navigate-outline"
              label={t('customers.shipTos.map', { name })}
              onPress={showMap}
            />
          )}
        </Row>
      }
    />
  );
}
