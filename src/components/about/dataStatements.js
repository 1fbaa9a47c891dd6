import EyeOff from "lucide-react-native/icons/eye-off";
import Globe from "lucide-react-native/icons/globe";
import Handshake from "lucide-react-native/icons/handshake";
import MapPin from "lucide-react-native/icons/map-pin";
import Server from "lucide-react-native/icons/server";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import User from "lucide-react-native/icons/user";

export default [
  {
    icon: User,
    title: "Your account",
    text: "Your email, name, date of birth, styles, plans, follows, check-ins, badges and blocks, until you delete your account. Notifications are kept for 180 days. You can browse without an account.",
  },
  {
    icon: MapPin,
    title: "Your location",
    text: "It's sent to find what's near you, and saved only with a check-in or a map pin that you set. We never use it in the background. Your IP address is held for about two hours to limit sign-in codes.",
  },
  {
    icon: Globe,
    title: "What's public",
    text: "Band and venue profiles, photos, tracks, gigs and late-cancellation counts. A band's exact location and minimum fee are private.",
  },
  {
    icon: Handshake,
    title: "Bookings",
    text: "Applications, messages and agreed fees are shown only to the two sides. If one side deletes their account, the other keeps the dates and fees.",
  },
  {
    icon: ShieldCheck,
    title: "Moderation",
    text: "Moderators see venue claims and reported content, including a reported message, with its author's name and email. A claim's proof is deleted 30 days after the decision. If you delete a suspended account, we keep its email until the suspension is lifted.",
  },
  {
    icon: Server,
    title: "Other companies",
    text: "Mapbox and your phone's map provider see the map area you look at. Bugsnag gets crash reports and app starts, with device details. A mail provider delivers our emails.",
  },
  {
    icon: EyeOff,
    title: "No ads",
    text: "Earshot has no advertising or ad tracking, and takes no payment details.",
  },
];
