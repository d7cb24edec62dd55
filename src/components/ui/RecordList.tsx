import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useKeyboardScroll } from '@/hooks/useKeyboardScroll';
import type { ListQuery } from '@/hooks/useLocalQuery';
import { createStyles } from '@/hooks/useTheme';

import { Divider } from './Card';
import { ErrorState } from './EmptyState';
import { useContentStyle } from './Screen';
import { SectionLabel } from './Section';
import { Skeleton } from './Skeleton';
import { Column } from './Stack';

interface CardListProps<Row> extends Pick<
  FlashListProps<Row>,
  'refreshing' | 'onRefresh' | 'onEndReached'
> {
  ref?: RefObject<FlashListRef<Row> | null>;
  rows: Row[];
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey?: string;
  getKey: (row: Row) => string;
  renderRow: (row: Row, index: number) => ReactNode;
  /** Starts a new card, under this label, wherever the label changes. */
  getSectionTitle?: (row: Row) => string;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualized list whose rows form one card for each section. */
export function CardList<Row>({
  ref,
  rows,
  scrollResetKey,
  getKey,
  renderRow,
  getSectionTitle,
  header,
  footer,
  ...listProps
}: CardListProps<Row>) {
  const styles = useStyles();
  const { paddingTop, paddingBottom, ...columnStyle } = useContentStyle();
  const ownRef = useRef<FlashListRef<Row>>(null);
  const listRef = ref ?? ownRef;
  useKeyboardScroll(() => listRef.current?.getNativeScrollRef());
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listRef, scrollResetKey]);

  function renderItem({ item, index }: { item: Row; index: number }) {
    const title = getSectionTitle?.(item);
    const isSectionEdge = (neighbor?: Row) =>
      neighbor === undefined || getSectionTitle?.(neighbor) !== title;
    const isFirst = isSectionEdge(rows[index - 1]);
    return (
      <View style={columnStyle}>
        {isFirst && title ? (
          <View style={index > 0 ? styles.nextLabel : styles.label}>
            <SectionLabel title={title} />
          </View>
        ) : null}
        <View
          style={[
            styles.cell,
            isFirst && styles.firstCell,
            isSectionEdge(rows[index + 1]) && styles.lastCell,
          ]}
        >
          {!isFirst && <Divider isInset />}
          {renderRow(item, index)}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={rows}
      keyExtractor={getKey}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop, paddingBottom }}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={[columnStyle, styles.header]}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Column gap="md" style={[columnStyle, styles.footer]}>
            {footer}
          </Column>
        ) : null
      }
    />
  );
}

/** Empty rows may be outdated during a fetch, so this keeps what it showed before the fetch. */
function SettledEmptyState({
  isFetching,
  children,
}: {
  isFetching?: boolean;
  children: ReactElement;
}) {
  const [settledState, setSettledState] = useState<ReactElement>(<Skeleton />);
  if (!isFetching && settledState !== children) setSettledState(children);
  return settledState;
}

interface RecordListProps<Row> extends Omit<
  CardListProps<Row>,
  'rows' | 'scrollResetKey' | 'onEndReached'
> {
  query: ListQuery<Row>;
  emptyState: ReactElement;
}

/** A `CardList` of a query's rows, with its loading, error and empty states. */
export function RecordList<Row>({ query, emptyState, ...listProps }: RecordListProps<Row>) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (!query.rows) return <Skeleton />;
  if (query.rows.length === 0)
    return <SettledEmptyState isFetching={query.isFetching}>{emptyState}</SettledEmptyState>;
  return (
    <CardList
      {...listProps}
      rows={query.rows}
      scrollResetKey={query.keyHash}
      onEndReached={query.loadNextPage}
    />
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  label: { paddingBottom: spacing.sm },
  nextLabel: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  cell: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
