import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { useUpdateUserMutation } from "../../hooks/useAccount";
import useRequireAccount from "../../hooks/useRequireAccount";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import Row from "../ui/Row";
import Text from "../ui/Text";
import { ROLE_INTROS } from "./roleIntros";

/** Starts the set-up of a band or venue, or turns the role back on if the user already has one. */
export default function RoleIntroCard({ kind, roles, hasHiddenProfile }) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const updateUser = useUpdateUserMutation();
  const { benefits, setupLabel, setupScreen, ...heading } = ROLE_INTROS[kind];

  function enableRole() {
    updateUser.mutate({ roles: [kind, ...roles.filter((role) => role in ROLE_INTROS)] });
  }

  // Creating a band or claiming a venue turns its role on.
  function startSetup() {
    requireAccount(() => navigation.navigate(setupScreen), { skipsRoleStep: true });
  }

  return (
    <Card>
      <DetailRow {...heading} />
      <View style={styles.benefits}>
        {benefits.map((benefit) => (
          <Row key={benefit}>
            <Check size={16} color={colors.primary} />
            <Text style={styles.benefit}>{benefit}</Text>
          </Row>
        ))}
      </View>
      {hasHiddenProfile ? (
        <Button
          label={`Turn ${kind} tools on`}
          isBusy={updateUser.isPending}
          onPress={enableRole}
        />
      ) : (
        <Button label={setupLabel} onPress={startSetup} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 6 },
  benefit: { flex: 1 },
});
