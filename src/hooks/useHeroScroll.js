import { useState } from "react";
import useScreenSize from "./useScreenSize";

const TOP_BAR_HEIGHT = 64;

/** The distance from the status bar to an ArtworkHero's titles. */
export function useHeroTitleOffset() {
  return useScreenSize().isShort ? 112 : 176;
}

/** Spread `scrollProps` on the scroll view or list, and pass `isSolid` to HeroTopBar. */
export default function useHeroScroll() {
  const [isSolid, setIsSolid] = useState(false);
  const solidBarOffset = useHeroTitleOffset() - TOP_BAR_HEIGHT;
  return {
    isSolid,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: (event) => setIsSolid(event.nativeEvent.contentOffset.y > solidBarOffset),
    },
  };
}
