import { useState } from "react";

// The offset at which an ArtworkHero's titles reach the HeroTopBar.
const SOLID_BAR_OFFSET = 112;

/** Spread `scrollProps` on the scroll view or list, and pass `isSolid` to HeroTopBar. */
export default function useHeroScroll() {
  const [isSolid, setIsSolid] = useState(false);
  return {
    isSolid,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: (event) => setIsSolid(event.nativeEvent.contentOffset.y > SOLID_BAR_OFFSET),
    },
  };
}
