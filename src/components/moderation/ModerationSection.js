import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserX from "lucide-react-native/icons/user-x";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import SectionLabel from "../ui/SectionLabel";

const ROWS_BY_SCREEN = {
  ModerationReports: { icon: Flag, title: "Reports", subtitle: "Review what people have reported" },
  ModerationClaims: {
    icon: ShieldCheck,
    title: "Venue claims",
    subtitle: "Check proof of ownership",
  },
  ModerationSuspensions: {
    icon: UserX,
    title: "Suspended accounts",
    subtitle: "Lift a suspension",
  },
};

export default function ModerationSection() {
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>Moderation</SectionLabel>
      <Card>
        {Object.entries(ROWS_BY_SCREEN).map(([screenName, row]) => (
          <DetailRow
            key={screenName}
            tone="info"
            onPress={() => navigation.navigate(screenName)}
            {...row}
          />
        ))}
      </Card>
    </>
  );
}
