import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import Button from "./Button";
import RadioChips from "./RadioChips";
import Row from "./Row";

const PERIODS = [
  { id: "upcoming", name: "Coming up" },
  { id: "past", name: "Past" },
];

/**
 * A list's period filter. `addAction` is the button that publishes a new item.
 *
 * @param {{period: "upcoming" | "past", addAction?: {label: string, onPress: Function}}} props
 */
export default function PeriodChips({ period, onChange, addAction }) {
  const { isNarrow } = useScreenSize();
  return (
    <Row wraps>
      <RadioChips options={PERIODS} value={period} color={colors.textStrong} onChange={onChange} />
      {addAction && (
        <Button
          icon={Plus}
          label={isNarrow ? "Publish" : addAction.label}
          aria-label={addAction.label}
          style={styles.button}
          onPress={addAction.onPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
