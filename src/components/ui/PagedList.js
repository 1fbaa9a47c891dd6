import { FlashList } from "@shopify/flash-list";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import usePagePadding from "../../hooks/usePagePadding";
import useRefreshControl from "../../hooks/useRefreshControl";
import QueryView from "./QueryView";
import ScreenScrollView from "./ScreenScrollView";
import SectionLabel from "./SectionLabel";
import TextButton from "./TextButton";

// By default FlashList anchors the visible rows, which hides a row that is added at the top.
const UNANCHORED = { disabled: true };

/**
 * Lists a `usePagedQuery` with every state, paging and pull to refresh.
 * `buildRows` maps the items to rows, among which `insertSectionLabels` can put labels.
 */
export default function PagedList({
  query,
  skeleton,
  header,
  emptyView,
  buildRows = (items) => items,
  renderItem,
  renderSectionLabel = (label) => <SectionLabel>{label}</SectionLabel>,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query.refetch);
  const pagePadding = usePagePadding();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderRow({ item }) {
    return item.sectionLabel ? renderSectionLabel(item.sectionLabel) : renderItem({ item });
  }

  function renderBelowHeader(content) {
    return (
      <ScreenScrollView
        onRefresh={query.refetch}
        onScroll={listProps.onScroll}
        scrollEventThrottle={listProps.scrollEventThrottle}
      >
        {header}
        {content}
      </ScreenScrollView>
    );
  }

  return (
    <QueryView
      query={query}
      skeleton={skeleton}
      wrapPlaceholder={(placeholder) =>
        renderBelowHeader(<View style={styles.placeholder}>{placeholder}</View>)
      }
    >
      {({ items }) =>
        items.length === 0 ? (
          renderBelowHeader(emptyView)
        ) : (
          <FlashList
            data={buildRows(items)}
            keyExtractor={(row) => row.id}
            getItemType={(row) => (row.sectionLabel ? "sectionLabel" : "item")}
            renderItem={renderRow}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={UNANCHORED}
            contentContainerStyle={pagePadding}
            refreshControl={refreshControl}
            ItemSeparatorComponent={RowSeparator}
            ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
            ListFooterComponent={<NextPageStatus query={query} />}
            onEndReached={loadNextPage}
            {...listProps}
          />
        )
      }
    </QueryView>
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

function NextPageStatus({ query }) {
  if (!query.hasNextPage) return null;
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
  header: { gap: 12, marginBottom: 12 },
  // A skeleton or an error view has its own padding.
  placeholder: { flexGrow: 1, margin: -sizes.gutter },
  separator: { height: 12 },
  footer: { minHeight: sizes.touchTarget, marginTop: 12 },
});
