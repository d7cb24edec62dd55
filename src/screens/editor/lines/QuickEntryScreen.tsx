import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { CardList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { calculateExtension } from '@/domain/decimals';
import type { Draft, DraftLine, TransactionType } from '@/domain/draft';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { getDraft } from '@/stores/draft';

import { DoneFooter } from '../DoneFooter';
import { DraftGuard } from '../DraftGuard';
import { QuantityRow } from '../QuantityRow';
import { useLineActions } from './useLineActions';

interface QuickEntryRowProps {
  line: DraftLine;
  type: TransactionType;
  isLast: boolean;
  registerInput: (lineId: string, input: TextInput | null) => void;
  onSubmit: (lineId: string) => void;
}

function listRegularLines(draft: Draft | null): DraftLine[] {
  return draft?.lines.filter((line) => line.itemType === 'regular') ?? [];
}

const QuickEntryRow = memo(function QuickEntryRow({
  line,
  type,
  isLast,
  registerInput,
  onSubmit,
}: QuickEntryRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatPrice } = useFormatters();
  const { changeQuantity } = useLineActions();
  return (
    <QuantityRow
      title={line.description}
      subtitle={t('editor.quickEntry.amounts', {
        price: formatPrice(line.unitPrice),
        amount: formatMoney(calculateExtension(line.qty, line.unitPrice)),
      })}
      trailing={
        <QuantityStepper
          key={line.id}
          ref={(input) => registerInput(line.id, input)}
          name={line.description}
          value={line.qty}
          ignoresMinusSign={type === 'creditMemo'}
          returnKeyType={isLast ? 'done' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={() => onSubmit(line.id)}
          onChange={(qty) => changeQuantity(line, qty)}
        />
      }
    />
  );
});

function QuickEntryList({ lines, type }: { lines: DraftLine[]; type: TransactionType }) {
  const list = useRef<FlashListRef<DraftLine>>(null);
  const isMotionReduced = useReducedMotion();
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const registerInput = useCallback(
    (lineId: string, input: TextInput | null) => void inputs.set(lineId, input),
    [inputs],
  );
  // It reads the lines from the store, so that its identity survives an edit.
  const focusNextInput = useCallback(
    (lineId: string) => {
      const currentLines = listRegularLines(getDraft());
      const index = currentLines.findIndex(({ id }) => id === lineId) + 1;
      const nextLine = currentLines[index];
      if (!nextLine) return Keyboard.dismiss();
      inputs.get(nextLine.id)?.focus();
      void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
    },
    [inputs, isMotionReduced],
  );
  return (
    <CardList
      ref={list}
      rows={lines}
      getKey={(line) => line.id}
      renderRow={(line, index) => (
        <QuickEntryRow
          line={line}
          type={type}
          isLast={index === lines.length - 1}
          registerInput={registerInput}
          onSubmit={focusNextInput}
        />
      )}
    />
  );
}

export function QuickEntryScreen({ navigation }: ScreenProps<'QuickEntry'>) {
  const { t } = useTranslation();
  function renderScreen(draft: Draft) {
    const lines = listRegularLines(draft);
    return (
      <Screen
        header={<Header title={t('editor.quickEntry.title')} subtitle={draft.customerName} />}
        footer={lines.length > 0 && <DoneFooter draft={draft} />}
      >
        {lines.length > 0 ? (
          <QuickEntryList lines={lines} type={draft.type} />
        ) : (
          <EmptyState
            icon="keypad-outline"
            title={t('editor.quickEntry.emptyTitle')}
            message={t('editor.quickEntry.emptyMessage')}
            action={{ label: t('editor.items.title'), onPress: navigation.goBack }}
          />
        )}
      </Screen>
    );
  }
  return <DraftGuard>{renderScreen}</DraftGuard>;
}
