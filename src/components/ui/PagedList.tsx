import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Paged } from '../../hooks/data/usePages';
import { useLocale } from '../../hooks/useLocale';
import { Button } from './Button';
import { useBottomClearance } from './Screen';
import { Column } from './Stack';
import { EmptyState, Loaded, type EmptyStateProps } from './States';

export interface PagedListProps<Item> {
  source: Paged<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  empty: EmptyStateProps;
  /** Scrolls away above the rows. */
  header?: ReactNode;
  skeleton?: readonly number[];
  columns?: number;
}

/** The one long list. It mounts only the rows in view, and goes in a `Screen` with `fixed` set. */
export function PagedList<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  skeleton,
  columns,
}: PagedListProps<Item>): ReactNode {
  const { t } = useLocale();
  const paddingBottom = useBottomClearance();
  // A covered screen can have no height, so its list is always at its end and would load every page.
  const focused = useIsFocused();
  const [refreshing, setRefreshing] = useState(false);
  const { data, error, loadMore, loadingMore } = source;

  const refresh = (): void => {
    setRefreshing(true);
    void source.reload().finally(() => setRefreshing(false));
  };

  return (
    <FlashList
      tabIndex={0}
      data={data}
      numColumns={columns}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <ErrorBoundary fallback={null} resetKeys={[item]}>
            {renderItem(item, index)}
          </ErrorBoundary>
        </View>
      )}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.cell}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.cell}>
          <Loaded source={source} skeleton={skeleton}>
            {() => !loadMore && <EmptyState {...empty} />}
          </Loaded>
        </View>
      }
      ListFooterComponent={
        loadMore && (
          <Button look="plain" label={t('common.showMore')} busy={loadingMore} onPress={loadMore} />
        )
      }
      onEndReached={error || !focused ? undefined : loadMore}
      onEndReachedThreshold={0.5}
      refreshing={refreshing}
      onRefresh={refresh}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingHorizontal: space.gutter - space.row / 2 },
  cell: { paddingHorizontal: space.row / 2, paddingBottom: space.row },
});
