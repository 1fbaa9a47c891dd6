import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { usePlan } from "../../hooks/usePlans";
import Button from "../ui/Button";

/** `variant` applies while the gig is not planned. */
export default function PlanButton({ gig, variant = "secondary", style, ...buttonProps }) {
  const { isPlanned, togglePlan } = usePlan(gig);
  return (
    <Button
      label={isPlanned ? "In your plans" : "Add to plans"}
      icon={isPlanned ? BookmarkCheck : Bookmark}
      variant={isPlanned ? "secondary" : variant}
      accessibilityHint={isPlanned ? "Removes the gig from your plans" : undefined}
      style={[isPlanned && styles.planned, style]}
      onPress={togglePlan}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  planned: { borderColor: colors.accent, backgroundColor: colors.tint },
});
