import BadgeX from "lucide-react-native/icons/badge-x";
import EyeOff from "lucide-react-native/icons/eye-off";
import UserX from "lucide-react-native/icons/user-x";

const TAKEDOWN_CONSEQUENCES = {
  gig: "It leaves the map and everyone's plans.",
  band: "Erases its profile and tracks, and cancels its gigs and agreements.",
  track: "Deletes the audio file.",
  venue: "Removes it, and cancels its dates, gigs and agreements.",
  message: "Erases its text for both sides.",
};

export const MODERATION_ACTIONS = {
  take_down: {
    icon: EyeOff,
    title: "Take it down",
    outcome: "Taken down",
    describeConsequence: ({ targetType }) =>
      `${TAKEDOWN_CONSEQUENCES[targetType]} This can't be undone.`,
  },
  revoke_verification: {
    icon: BadgeX,
    title: "Revoke verification",
    outcome: "Verification revoked",
    describeConsequence: () => "Withdraws the venue's open dates, and lets anyone claim it.",
  },
  suspend: {
    icon: UserX,
    title: "Suspend the account",
    outcome: "Account suspended",
    describeConsequence: () =>
      "Signs them out, and withdraws their dates, applications and own gigs. Signed agreements stand.",
  },
};
