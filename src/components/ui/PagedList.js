import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import usePagePadding from "../../hooks/usePagePadding";
import useRefreshControl from "../../hooks/useRefreshControl";
import { hasUsableData } from "../../lib/queryResults";
import ConnectivityScope from "./ConnectivityScope";
import QueryView from "./QueryView";
import SectionLabel from "./SectionLabel";
import TextButton from "./TextButton";

// By default FlashList anchors the visible rows, which hides a row that is added at the top.
const UNANCHORED = { disabled: true };

/**
 * Lists a `usePagedQuery` with every state, paging and pull to refresh.
 * `buildRows` maps the items to rows, among which `insertSectionLabels` can put labels.
 * `header` stays mounted in every state, and `onRefresh` refetches its data on a pull.
 * `footer` follows the last page.
 */
export default function PagedList({
  query,
  header,
  footer,
  skeleton,
  errorView,
  emptyView,
  buildRows = (items) => items,
  renderItem,
  renderSectionLabel = (label) => <SectionLabel>{label}</SectionLabel>,
  onRefresh,
  ...listProps
}) {
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const pagePadding = usePagePadding();
  const isLoaded = hasUsableData(query);
  const hasItems = isLoaded && query.data.items.length > 0;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderRow({ item }) {
    return item.sectionLabel ? renderSectionLabel(item.sectionLabel) : renderItem({ item });
  }

  const placeholder = (
    <View style={styles.placeholder}>
      <QueryView query={query} skeleton={skeleton} errorView={errorView} />
    </View>
  );

  return (
    <ConnectivityScope query={query}>
      <FlashList
        data={hasItems ? buildRows(query.data.items) : []}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.sectionLabel ? "sectionLabel" : "item")}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNANCHORED}
        contentContainerStyle={[styles.content, pagePadding]}
        refreshControl={refreshControl}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={isLoaded ? <View style={styles.empty}>{emptyView}</View> : placeholder}
        ListFooterComponent={
          hasItems && (query.hasNextPage ? <NextPageStatus query={query} /> : footer)
        }
        onEndReached={loadNextPage}
        {...listProps}
      />
    </ConnectivityScope>
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  if (query.isFetching) return <ActivityIndicator color={colors.primary} style={styles.footer} />;
  return (
    <TextButton
      label={query.isFetchNextPageError ? "Couldn't load more. Try again" : "Show more"}
      style={styles.footer}
      onPress={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: 12, marginBottom: 12 },
  empty: { flexGrow: 1, gap: 12 },
  // A skeleton or an error view has its own padding.
  placeholder: { flexGrow: 1, margin: -sizes.gutter },
  separator: { height: 12 },
  footer: { minHeight: sizes.touchTarget, marginTop: 12 },
});
