import { useRef } from 'react';
import type { TextInputProps, TextInputSubmitEditingEvent } from 'react-native';
import { toast } from 'sonner-native';

import { useAccount } from '@/hooks/useAccount';
import type { ItemRow } from '@/lib/api/generated';
import { searchItems } from '@/lib/db/items';

import { useCodeLookup, type ScanFeedback, type ScanHandler } from './useCodeLookup';

/** A scanner's keystrokes are closer together than this; a person's next entry is not. */
const KEYSTROKE_GAP_MS = 250;

function showFeedbackToast({ tone, message }: ScanFeedback): void {
  toast[tone === 'danger' ? 'error' : tone](message);
}

/**
 * Reads codes that end with Enter from a search field, which keeps its focus. A code leaves the
 * field; other text stays as the query.
 */
export function useAttachedScanner(
  onQueryChange: (query: string) => void,
  onItemScanned: ScanHandler,
) {
  const { database, searchIndex } = useAccount();
  const { lookUpCode, ...picker } = useCodeLookup(onItemScanned, showFeedbackToast);
  const field = useRef({ text: '', submittedText: '', eventTime: 0 });

  const getEntry = () => field.current.text.slice(field.current.submittedText.length);

  // The next code can arrive before the native field is cleared, appended to the submitted text.
  function changeText(text: string) {
    const { submittedText, eventTime } = field.current;
    const isAppended =
      Date.now() - eventTime < KEYSTROKE_GAP_MS &&
      text !== submittedText &&
      text.startsWith(submittedText);
    field.current = { text, submittedText: isAppended ? submittedText : '', eventTime: Date.now() };
    onQueryChange(getEntry());
  }

  async function confirmCode(entry: string, items: ItemRow[]): Promise<boolean> {
    if (items.length === 0) {
      const matches = await searchItems(database, searchIndex, entry, { limit: 1, offset: 0 });
      if (matches.length > 0 || entry.includes(' ')) return false;
    }
    if (getEntry() === '') onQueryChange('');
    return true;
  }

  function submitEntry({ nativeEvent: { text } }: TextInputSubmitEditingEvent) {
    // The screen can clear the field, which sends no change event.
    const entry = (text === field.current.text ? getEntry() : text).trim();
    field.current = { text, submittedText: text, eventTime: Date.now() };
    if (entry !== '') lookUpCode(entry, (items) => confirmCode(entry, items));
  }

  const inputProps = {
    onChangeText: changeText,
    onSubmitEditing: submitEntry,
    submitBehavior: 'submit',
    blurOnSubmit: false,
  } satisfies TextInputProps;
  return { inputProps, ...picker };
}
