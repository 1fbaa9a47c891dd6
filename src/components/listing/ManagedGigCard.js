import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Ticket from "lucide-react-native/icons/ticket";
import { StyleSheet, View } from "react-native";
import { formatLocal } from "../../utils/dateFormats";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DateTile from "../ui/DateTile";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import StyleTag from "../ui/StyleTag";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const ACTION_LABELS = { edit: "Edit", cancel: "Cancel gig", remove: "Remove" };

function describeStatus(gig) {
  if (gig.state === "cancelled") return { label: "Cancelled", tone: "danger" };
  if (gig.source === "agreement") return { label: "Signed booking", tone: "success" };
  return { label: "Listed by the band", tone: "info" };
}

/** `onCancel` receives the action, `cancel` or `remove`. */
export default function ManagedGigCard({ gig, title, onCancel }) {
  const navigation = useNavigation();

  function startAction(action) {
    if (action === "edit") navigation.navigate("GigEditor", { bandId: gig.bandId, gigId: gig.id });
    else onCancel(action);
  }

  return (
    <Card>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.push("GigDetail", { gigId: gig.id })}
      >
        <DateTile localDateTime={gig.startsAtLocal} />
        <View style={styles.lines}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <View style={styles.details}>
            <StyleTag styleId={gig.style} />
            <IconLabel icon={Clock} label={formatLocal(gig.startsAtLocal, "time")} />
            {gig.priceNote !== "" && <IconLabel icon={Ticket} label={gig.priceNote} />}
          </View>
          <StatusPill {...describeStatus(gig)} style={styles.status} />
        </View>
      </Touchable>
      {gig.allowedActions.length > 0 && (
        <Row>
          {gig.allowedActions.map((action) => (
            <Button
              key={action}
              label={ACTION_LABELS[action]}
              variant="secondary"
              style={styles.action}
              onPress={() => startAction(action)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  lines: { flex: 1, gap: 4 },
  details: { flexDirection: "row", flexWrap: "wrap", rowGap: 2, columnGap: 8 },
  status: { alignSelf: "flex-start", marginTop: 2 },
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
