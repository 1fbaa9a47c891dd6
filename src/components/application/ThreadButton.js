import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Button from "../ui/Button";

/** Opens the thread of an application that has a negotiation, whether running or ended. */
export default function ThreadButton({ application, style }) {
  const navigation = useNavigation();
  const isNegotiating = application.state === "negotiating";
  return (
    <Button
      label={isNegotiating ? "Negotiate" : "Messages"}
      icon={MessageCircle}
      variant={isNegotiating ? "primary" : "secondary"}
      style={style}
      onPress={() => navigation.navigate("Negotiation", { applicationId: application.id })}
    />
  );
}
