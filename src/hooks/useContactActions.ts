import { addHours, startOfHour } from 'date-fns';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { type Address, formatAddress } from '@/domain/addresses';
import { buildPhoneLink, splitEmailAddresses } from '@/domain/links';
import { composeEmail, openLink, openMap } from '@/lib/device/links';

import { useServices } from './useServices';

export interface ContactDetails {
  name: string;
  phone: string;
  email: string;
  /** Where to visit: a customer or a ship-to. */
  location: Address & { name: string };
}

/** Returns the actions that hand over to another app. One without its detail is undefined. */
export function useContactActions({ name, phone, email, location }: ContactDetails) {
  const { t } = useTranslation();
  const { openCalendarEventForm } = useServices();
  const phoneLink = buildPhoneLink(phone);
  const recipients = splitEmailAddresses(email);
  const address = formatAddress(location);

  async function addVisit() {
    const startDate = startOfHour(addHours(new Date(), 1));
    const result = await openCalendarEventForm({
      title: t('customers.actions.eventTitle', { name }),
      location: address,
      notes: [name !== location.name && location.name, phone, email].filter(Boolean).join('\n'),
      startDate,
      endDate: addHours(startDate, 1),
    });
    if (result === 'denied') {
      toast.error(t('customers.actions.calendarDenied'), {
        action: { label: t('customers.actions.openSettings'), onClick: Linking.openSettings },
      });
    }
  }

  function reportFailure(message: string, runAction: () => Promise<void>) {
    return () => void runAction().catch(() => toast.error(message));
  }

  return {
    callPhone: phoneLink
      ? reportFailure(t('customers.actions.callFailed'), () => openLink(phoneLink))
      : undefined,
    sendEmail:
      recipients.length > 0
        ? reportFailure(t('customers.actions.emailFailed'), () => composeEmail(recipients))
        : undefined,
    showMap: address
      ? reportFailure(t('customers.actions.mapFailed'), () => openMap(location.name, address))
      : undefined,
    addEvent: reportFailure(t('customers.actions.eventFailed'), addVisit),
  };
}
