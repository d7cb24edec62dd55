import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { showErrorToast } from '@/components/ui/errorToast';
import type { TransactionType } from '@/domain/draft';
import type { ItemQuantity } from '@/domain/draftLines';
import { findSoleCustomerId } from '@/domain/portalCustomer';
import type { DocumentRow } from '@/lib/api/generated';
import { findQuoteConversion } from '@/lib/db/quoteConversions';
import type { TransactionRecord } from '@/lib/db/schema';
import type { ItemSource } from '@/navigation/types';
import { requestCustomer } from '@/stores/customerRequest';
import { getDraft } from '@/stores/draft';
import { findResumableDraft } from '@/stores/editor/draftClosing';
import {
  openNewDraft,
  openQuoteConversion,
  openReorder,
  type OpenResult,
  openSavedTransaction,
  type ReorderSource,
} from '@/stores/editor/draftOpening';
import { renewDraft } from '@/stores/editor/draftRenewal';
import { addItems } from '@/stores/editor/lineEdits';
import { useSettings } from '@/stores/settings';

import { reportRefusals, useEditorContext } from './useEditorContext';
import { useIsTablet } from './useIsTablet';

interface StartOptions {
  /** Without it, the user chooses a customer. */
  customerId?: string;
  type?: TransactionType;
  /** These join the open draft unless it has another customer or type. */
  items?: ItemQuantity[];
  /** The item list to open on, instead of the user's default. */
  source?: ItemSource;
}

type SavedRecord = Pick<TransactionRecord, 'localId'>;

const DEFAULT_SOURCES = { select: 'all', lastPurchase: 'lastPurchases', none: undefined } as const;

/** Every way into the editor. Each function keeps the open draft and reports its own failure. */
export function useTransactionStarter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useEditorContext();
  const isTablet = useIsTablet();
  const isOpening = useRef(false);
  const { database, user } = context;

  function showEditor(openResult: OpenResult | null, source?: ItemSource) {
    const name = openResult?.storedDraft?.customerName;
    if (name) toast.info(t('editor.start.previousDraftSaved', { name }));
    navigation.navigate('Editor', { source }, { pop: true });
    if (source && !isTablet) navigation.navigate('EditorItems', { source });
  }

  async function resumeDraft(openResult: OpenResult | null = null) {
    await renewDraft(context);
    showEditor(openResult);
  }

  async function canJoinOpenDraft({ customerId, type }: StartOptions): Promise<boolean> {
    const draft = await findResumableDraft(database);
    if (!draft || draft.quoteNumber) return false;
    return (
      (customerId ?? draft.customerId) === draft.customerId && (type ?? draft.type) === draft.type
    );
  }

  async function startTransaction(options: StartOptions) {
    const { type, items, source } = options;
    let openResult: OpenResult | null = null;
    if (items && (await canJoinOpenDraft(options))) {
      await renewDraft(context);
    } else {
      const customerId =
        options.customerId ?? findSoleCustomerId(user) ?? (await requestCustomer());
      if (!customerId) return;
      openResult = await openNewDraft(context, { customerId, type });
    }
    if (items) reportRefusals(await addItems(database, items, 'addQuantity'));
    const defaultSource = items
      ? undefined
      : DEFAULT_SOURCES[useSettings.getState().itemListDefault];
    showEditor(openResult, source ?? defaultSource);
  }

  async function editTransaction({ localId }: SavedRecord) {
    const openResult = await openSavedTransaction(context, localId);
    if (!openResult) return void toast.error(t('editor.start.alreadySent'));
    await resumeDraft(openResult);
  }

  async function convertQuote(quote: DocumentRow) {
    const conversion = await findQuoteConversion(database, quote.customerId, quote.number);
    if (conversion?.state === 'draft') return editTransaction(conversion);
    if (conversion)
      return navigation.navigate('TransactionDetail', { localId: conversion.localId });
    if (getDraft()?.quoteNumber === quote.number) return resumeDraft();
    showEditor(await openQuoteConversion(context, quote));
  }

  // A double tap would otherwise open two drafts and save the first.
  async function runOnce(openEditor: () => Promise<void>) {
    if (isOpening.current) return;
    isOpening.current = true;
    await openEditor().catch(showErrorToast);
    isOpening.current = false;
  }

  return {
    startTransaction: (options: StartOptions = {}) => runOnce(() => startTransaction(options)),
    resumeTransaction: () => runOnce(resumeDraft),
    editTransaction: (record: SavedRecord) => runOnce(() => editTransaction(record)),
    /** Takes a document or a transaction record as it is. */
    reorderLines: (source: ReorderSource) =>
      runOnce(async () => showEditor(await openReorder(context, source))),
    convertQuote: (quote: DocumentRow) => runOnce(() => convertQuote(quote)),
  };
}
