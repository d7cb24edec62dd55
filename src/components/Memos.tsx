import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/domain/dates';
import { isReminderDue } from '@/domain/memos';
import { useAccount, usePermission } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { MemoRow } from '@/lib/api/generated';
import { listMemos, type MemoOwner } from '@/lib/db/memos';
import { dismissReminders, useMemoReminders } from '@/stores/memoReminders';
import { useSettings } from '@/stores/settings';

import { Banner } from './ui/Banner';
import { Button } from './ui/Button';
import { Dialog } from './ui/Dialog';
import { Column } from './ui/Stack';
import { Text } from './ui/Text';

/** The memos of a customer or an item. Those with a due reminder also open once a day. */
export function Memos(owner: MemoOwner) {
  const today = getToday();
  const canViewMemos = usePermission('view_memos');
  const showMemos = useSettings((settings) => settings.showMemos);
  const { data: memos = [] } = useLocalQuery(['memos', owner, today], (database) =>
    listMemos(database, owner, today),
  );
  if (!canViewMemos || !showMemos) return null;
  return (
    <>
      {memos.map((memo) => (
        <Banner key={memo.id} icon="reader-outline" message={memo.text || memo.title} />
      ))}
      <ReminderDialog memos={memos} today={today} />
    </>
  );
}

function ReminderDialog({ memos, today }: { memos: MemoRow[]; today: string }) {
  const { t } = useTranslation();
  const accountKey = useAccount().key;
  const isFocused = useIsFocused();
  const { date, dismissedKeys } = useMemoReminders();
  const buildKey = (memo: MemoRow) => `${accountKey} ${memo.id}`;
  const isDismissed = (memo: MemoRow) => date === today && dismissedKeys.includes(buildKey(memo));
  const dueMemos = memos.filter((memo) => isReminderDue(memo, today) && !isDismissed(memo));
  if (!isFocused || dueMemos.length === 0) return null;

  const closeDialog = () => dismissReminders(dueMemos.map(buildKey), today);
  return (
    <Dialog title={t('customers.memos.reminder', { count: dueMemos.length })} onClose={closeDialog}>
      {dueMemos.map((memo) => (
        <Column key={memo.id} gap="xs">
          {memo.title ? <Text variant="rowTitle">{memo.title}</Text> : null}
          {memo.text ? <Text>{memo.text}</Text> : null}
        </Column>
      ))}
      <Button label={t('customers.memos.dismiss')} onPress={closeDialog} />
    </Dialog>
  );
}
