import { useTranslation } from 'react-i18next';

import { useUser } from '@/hooks/useAccount';

export function useFirstName(): string {
  return useUser().name.trim().split(/\s+/)[0] ?? '';
}

export function useGreeting(now: Date): string {
  const { t } = useTranslation();
  const name = useFirstName();
  if (now.getHours() < 12) return t('home.greeting.morning', { name });
  return t(now.getHours() < 18 ? 'home.greeting.afternoon' : 'home.greeting.evening', { name });
}
