import Guitar from "lucide-react-native/icons/guitar";
import Store from "lucide-react-native/icons/store";

export const ROLE_INTROS = {
  band: {
    icon: Guitar,
    title: "For bands",
    subtitle: "Let the gigs come to you",
    benefits: [
      "Offers by your style, area and fee",
      "Your rider checked against each stage",
      "Date, fee and notice signed in advance",
    ],
    setupLabel: "Set up your band",
    setupScreen: "BandEditor",
  },
  venue: {
    icon: Store,
    title: "For venues and promoters",
    subtitle: "Fill your open dates",
    benefits: [
      "Reach the right bands nearby at once",
      "Hear and compare them side by side",
      "Signed gigs go straight on the map",
    ],
    setupLabel: "Claim your venue",
    setupScreen: "VenueSearch",
  },
};
