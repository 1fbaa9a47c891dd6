import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { usePlan } from "../../hooks/usePlans";
import useScreenSize from "../../hooks/useScreenSize";
import CheckInButton from "../checkIn/CheckInButton";
import PlanButton from "../plan/PlanButton";
import Button from "../ui/Button";
import Row from "../ui/Row";
import ScreenFooter from "../ui/ScreenFooter";
import Text from "../ui/Text";

/** `isOver` is true for a gig that has ended or was cancelled. */
export default function GigActionFooter({ gig, checkIn, isOver }) {
  const navigation = useNavigation();
  const { isPlanned, togglePlan } = usePlan(gig);
  const { code, reason } = checkIn.status;
  const iconProps = useScreenSize().isNarrow ? { icon: null } : {};

  if (isOver) {
    return (
      <ScreenFooter>
        <Row>
          {isPlanned && (
            <Button
              label="Remove plan"
              variant="secondary"
              style={styles.button}
              onPress={togglePlan}
            />
          )}
          <Button
            label="Find a gig"
            style={styles.button}
            onPress={() => navigation.popTo("Tabs", { screen: "Map" })}
          />
        </Row>
      </ScreenFooter>
    );
  }

  return (
    <ScreenFooter>
      {reason && (
        <Text variant="caption" style={styles.reason}>
          {reason}
        </Text>
      )}
      <Row>
        <PlanButton
          gig={gig}
          variant={code === "ready" ? "secondary" : "primary"}
          style={styles.button}
          {...iconProps}
        />
        <CheckInButton checkIn={checkIn} style={styles.button} {...iconProps} />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
  reason: { marginTop: -4, textAlign: "center" },
});
