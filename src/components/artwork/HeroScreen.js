import useHeroScroll from "../../hooks/useHeroScroll";
import { hasUsableData } from "../../lib/queryResults";
import { useIsOffline } from "../../stores/connectivityStore";
import HeroSkeleton from "../skeletons/HeroSkeleton";
import QueryView from "../ui/QueryView";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import HeroTopBar from "./HeroTopBar";

/**
 * A screen that starts with an ArtworkHero, with every state of `query`. Once there is data,
 * `children` is called with the props for its scroll view or list.
 */
export default function HeroScreen({ query, title, actions, children }) {
  const { isSolid, scrollProps } = useHeroScroll();
  // The bar takes up space while the offline banner or an error needs the top of the page.
  const isBarInline = useIsOffline() || query.isError;
  const hasData = hasUsableData(query);

  return (
    <Screen>
      {query.isError && !hasData ? (
        <ScreenHeader title={title} />
      ) : (
        <HeroTopBar title={title} isSolid={isSolid || isBarInline} isInline={isBarInline}>
          {hasData && actions}
        </HeroTopBar>
      )}
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {() => children({ ...scrollProps, onRefresh: query.refetch })}
      </QueryView>
    </Screen>
  );
}
