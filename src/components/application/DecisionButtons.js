import { useNavigation } from "@react-navigation/native";
import Star from "lucide-react-native/icons/star";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { useOpenNegotiationMutation, useShortlistMutation } from "../../hooks/useApplications";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import ThreadButton from "./ThreadButton";

/** The venue's actions on an application. */
export default function DecisionButtons({ application, onReject }) {
  const navigation = useNavigation();
  const shortlist = useShortlistMutation();
  const openNegotiation = useOpenNegotiationMutation({
    onSuccess: ({ id }) => navigation.navigate("Negotiation", { applicationId: id }),
  });
  const { id: applicationId, allowedActions, agreement } = application;
  const isShortlisted = allowedActions.includes("unshortlist");

  if (allowedActions.length === 0 && !agreement) return null;
  return (
    <Row wraps>
      {allowedActions.includes("reject") && (
        <Button label="Reject" variant="secondary" style={styles.action} onPress={onReject} />
      )}
      {(isShortlisted || allowedActions.includes("shortlist")) && (
        <IconButton
          icon={Star}
          isIconSolid={isShortlisted}
          label={isShortlisted ? "Remove from shortlist" : "Shortlist"}
          variant="outlined"
          color={colors.primary}
          disabled={shortlist.isPending}
          onPress={() => shortlist.mutate({ applicationId, isShortlisted: !isShortlisted })}
        />
      )}
      {allowedActions.includes("negotiate") && (
        <Button
          label="Open negotiation"
          isBusy={openNegotiation.isPending}
          style={styles.action}
          onPress={() => openNegotiation.mutate(applicationId)}
        />
      )}
      {agreement && <ThreadButton application={application} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
