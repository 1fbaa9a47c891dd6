import { useNavigation } from "@react-navigation/native";
import Users from "lucide-react-native/icons/users";
import EmptyResultView from "../ui/EmptyResultView";

export default function NoApplicationsView({ slot }) {
  const navigation = useNavigation();
  if (!slot.allowedActions.includes("edit")) {
    return (
      <EmptyResultView
        icon={Users}
        title="No applications"
        message="This slot closed before any band applied."
      />
    );
  }
  return (
    <EmptyResultView
      icon={Users}
      title="No applications yet"
      message="More styles, a higher fee or a later deadline will reach more bands."
      action={{
        label: "Edit slot",
        onPress: () =>
          navigation.navigate("SlotEditor", { venueId: slot.venueId, slotId: slot.id }),
      }}
    />
  );
}
