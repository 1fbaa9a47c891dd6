import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CalendarX from "lucide-react-native/icons/calendar-x";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileText from "lucide-react-native/icons/file-text";
import FileX from "lucide-react-native/icons/file-x";
import Flag from "lucide-react-native/icons/flag";
import Guitar from "lucide-react-native/icons/guitar";
import Handshake from "lucide-react-native/icons/handshake";
import Heart from "lucide-react-native/icons/heart";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Signature from "lucide-react-native/icons/signature";
import Sparkles from "lucide-react-native/icons/sparkles";
import Store from "lucide-react-native/icons/store";

// The warning tone marks what needs an answer, and the danger tone what is called off.
const NOTIFICATION_ICONS = {
  matching_offer: { icon: Sparkles, tone: "success" },
  new_application: { icon: Guitar, tone: "warning" },
  application_decision: { icon: ClipboardList, tone: "neutral" },
  message: { icon: MessageCircle, tone: "info" },
  proposal: { icon: FileText, tone: "warning" },
  signature: { icon: Signature, tone: "warning" },
  agreement_active: { icon: Handshake, tone: "success" },
  agreement_cancelled: { icon: FileX, tone: "danger" },
  party_unavailable: { icon: ShieldAlert, tone: "warning" },
  slot_changed: { icon: CalendarClock, tone: "info" },
  slot_reopened: { icon: CalendarPlus, tone: "success" },
  claim_submitted: { icon: ShieldCheck, tone: "warning" },
  claim_decision: { icon: Store, tone: "info" },
  gig_listed_at_venue: { icon: MapPin, tone: "info" },
  gig_changed: { icon: CalendarClock, tone: "info" },
  gig_cancelled: { icon: CalendarX, tone: "danger" },
  followed_band_gig: { icon: Heart, tone: "success" },
  report_submitted: { icon: Flag, tone: "warning" },
  content_removed: { icon: ShieldAlert, tone: "danger" },
};

/** Returns the `icon` and `tone` props of an IconSquare. */
export function getNotificationIcon(type) {
  return NOTIFICATION_ICONS[type] ?? { icon: Bell, tone: "neutral" };
}
