import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyLineRow } from '@/components/ReadOnlyLineRow';
import { Banner } from '@/components/ui/Banner';
import { CardList } from '@/components/ui/RecordList';
import { ScrollContent } from '@/components/ui/Screen';
import type { Draft, DraftLine } from '@/domain/draft';
import { useDraftStore } from '@/stores/draft';

import { HeaderSummary } from '../header/HeaderSummary';
import { NoticeList } from '../NoticeList';
import { SavedRecordBanner } from '../SavedRecordBanner';
import { EmptyLines } from './EmptyLines';
import { LineRow } from './LineRow';

/** Scrolls to a single added line, and to new notices. */
function useAutomaticScroll(lineCount: number) {
  const list = useRef<FlashListRef<DraftLine>>(null);
  const noticeCount = useDraftStore((state) => state.notices.length);
  const previousLineCount = useRef(lineCount);
  useEffect(() => {
    if (lineCount === previousLineCount.current + 1) list.current?.scrollToEnd();
    previousLineCount.current = lineCount;
  }, [lineCount]);
  useEffect(() => {
    if (noticeCount > 0) list.current?.scrollToTop();
  }, [noticeCount]);
  return list;
}

export function LineList({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines, quoteNumber, type } = draft;
  const list = useAutomaticScroll(lines.length);
  const header = (
    <>
      {quoteNumber && <Banner message={t('editor.quote.locked', { number: quoteNumber })} />}
      <SavedRecordBanner localId={draft.localId} />
      <NoticeList />
      <HeaderSummary draft={draft} onPress={() => navigation.navigate('EditorHeader')} />
    </>
  );
  if (lines.length === 0) {
    return (
      <ScrollContent>
        {header}
        {!quoteNumber && <EmptyLines />}
      </ScrollContent>
    );
  }
  return (
    <CardList
      ref={list}
      rows={lines}
      getKey={(line) => line.id}
      header={header}
      renderRow={(line) =>
        quoteNumber ? <ReadOnlyLineRow line={line} /> : <LineRow line={line} type={type} />
      }
    />
  );
}
