import { useTranslation } from 'react-i18next';

import { formatLocality, formatStreet } from '@/domain/addresses';
import { type ContactDetails, useContactActions } from '@/hooks/useContactActions';

import { RowCard } from './ui/Card';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

/** The address, phone and e-mail, each of which opens its app. */
export function ContactRows({ details }: { details: ContactDetails }) {
  const { t } = useTranslation();
  const { callPhone, sendEmail, showMap } = useContactActions(details);
  const { phone, email, location } = details;
  const street = formatStreet(location);
  if (!showMap && !phone && !email) return null;
  return (
    <RowCard>
      {showMap && (
        <ListRow
          title={street || formatLocality(location)}
          subtitle={street && formatLocality(location)}
          leading={<IconTile icon="location-outline" tone="neutral" />}
          onPress={showMap}
        />
      )}
      {phone !== '' && (
        <ListRow
          title={phone}
          subtitle={t('customers.fields.phone')}
          leading={<IconTile icon="call-outline" tone="neutral" />}
          onPress={callPhone}
        />
      )}
      {email !== '' && (
        <ListRow
          title={email}
          subtitle={t('customers.fields.email')}
          leading={<IconTile icon="mail-outline" tone="neutral" />}
          onPress={sendEmail}
        />
      )}
    </RowCard>
  );
}
