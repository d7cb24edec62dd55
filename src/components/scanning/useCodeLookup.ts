import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cleanScannedCode } from '@/domain/barcodes';
import { useAccount } from '@/hooks/useAccount';
import type { ItemRow } from '@/lib/api/generated';
import { findItemsByBarcode } from '@/lib/db/items';
import { describeError } from '@/lib/describeError';
import { playSuccessHaptic, playWarningHaptic } from '@/lib/device/haptics';

export interface ScanFeedback {
  tone: 'success' | 'warning' | 'danger';
  message: string;
}

/** Uses a scanned item, and may return what to tell the user, such as why it was not added. */
export type ScanHandler = (item: ItemRow) => Promise<ScanFeedback | void> | ScanFeedback | void;

export interface SharedCode {
  code: string;
  items: ItemRow[];
}

/** Resolves scanned codes one at a time, in order. A code of several items waits for a choice. */
export function useCodeLookup(
  onItemScanned: ScanHandler,
  onFeedback: (feedback: ScanFeedback) => void,
) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const [sharedCodes, setSharedCodes] = useState<SharedCode[]>([]);
  const queueTail = useRef(Promise.resolve());

  function reportFeedback(feedback: ScanFeedback | void) {
    if (feedback && feedback.tone !== 'success') playWarningHaptic();
    else playSuccessHaptic();
    if (feedback) onFeedback(feedback);
  }

  function enqueueTask(task: () => Promise<void>) {
    queueTail.current = queueTail.current
      .then(task)
      .catch((error) => reportFeedback({ tone: 'danger', message: describeError(error) }));
  }

  /** `confirmCode` receives the matches, and returns false for text that was not meant as a code. */
  function lookUpCode(text: string, confirmCode?: (items: ItemRow[]) => Promise<boolean>) {
    enqueueTask(async () => {
      const code = cleanScannedCode(text);
      const items = await findItemsByBarcode(database, text);
      if (confirmCode && !(await confirmCode(items))) return;
      const [item] = items;
      if (!item) {
        reportFeedback({ tone: 'warning', message: t('items.scanner.unknownCode', { code }) });
      } else if (items.length === 1) {
        reportFeedback(await onItemScanned(item));
      } else {
        playWarningHaptic();
        setSharedCodes((codes) => [...codes, { code, items }]);
      }
    });
  }

  function resolveSharedCode(item: ItemRow | null) {
    setSharedCodes((codes) => codes.slice(1));
    if (item) enqueueTask(async () => reportFeedback(await onItemScanned(item)));
  }

  return { lookUpCode, sharedCode: sharedCodes[0], resolveSharedCode };
}
