import Guitar from "lucide-react-native/icons/guitar";
import Store from "lucide-react-native/icons/store";

export const ROLE_INTROS = {
  band: {
    icon: Guitar,
    title: "For bands",
    subtitle: "Let the gigs come to you",
    benefits: [
      "Offers by your style, area and fee",
      "Your rider checked at each venue",
      "Date, fee and notice in writing",
    ],
    setupLabel: "Set up your band",
    setupScreen: "BandEditor",
  },
  venue: {
    icon: Store,
    title: "For venues and promoters",
    subtitle: "Fill your open dates",
    benefits: [
      "Reach the right bands nearby",
      "Hear and compare applicants",
      "Signed gigs go on the map",
    ],
    setupLabel: "Claim your venue",
    setupScreen: "VenueSearch",
  },
};
