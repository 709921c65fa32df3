import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import {
  Banner,
  OfflineBanner,
  PullToRefresh,
  QueryView,
  screenContentStyle,
} from '../../components/ui';
import { useIsConnected } from '../../context/connection';
import { useTheme } from '../../context/ThemeContext';
import type { PagedQuery } from '../../queries/usePagedQuery';
import { spacing } from '../../theme';
import { DayHeading } from './DayHeading';
import { groupByDay } from './groupByDay';

interface Props<Item> {
  label: string;
  query: PagedQuery<Item>;
  getInstant: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onRefresh: () => Promise<unknown>;
  /** Above the list in every state, unlike `header`, which needs a loaded list. */
  filter?: ReactNode;
  header?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list that loads its next page near the end. */
export function DayGroupedList<Item extends { id: string }>({
  label,
  query,
  getInstant,
  renderItem,
  onRefresh,
  filter,
  header,
  emptyState,
}: Props<Item>) {
  const { colors } = useTheme();
  const isConnected = useIsConnected();
  const failureBanner = query.error && (
    <Banner
      tone="danger"
      title={
        query.isFetchNextPageError
          ? 'The rest didn’t load'
          : 'This list may be out of date'
      }
      message={getErrorMessage(query.error)}
      actionLabel="Retry"
      actionIcon="refresh"
      onAction={() =>
        void (query.isFetchNextPageError ? query.fetchNextPage() : onRefresh())
      }
    />
  );

  function loadNextPage() {
    // Without `cancelRefetch: false`, this would discard a refresh of the loaded pages.
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <SectionList
      aria-label={label}
      sections={groupByDay(query.data ?? [], getInstant)}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={styles.item}>{renderItem(item)}</View>
      )}
      renderSectionHeader={({ section }) => <DayHeading day={section.key} />}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <>
          {filter}
          {query.data && (
            <View style={styles.header}>
              <OfflineBanner message="Showing what was saved on this phone." />
              {isConnected && query.isRefetchError && failureBanner}
              {header}
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <QueryView query={query}>{() => emptyState}</QueryView>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.primary}
              style={styles.spinner}
            />
          )}
          {query.isFetchNextPageError && !query.isFetching && failureBanner}
        </>
      }
      onEndReached={loadNextPage}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // A virtualized list leaves `gap` out of the offsets that it computes.
  content: { gap: 0 },
  header: { gap: spacing.md },
  item: { paddingBottom: spacing.sm },
  spinner: { padding: spacing.lg },
});
