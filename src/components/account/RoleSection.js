import { useNavigation } from "@react-navigation/native";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { useUpdateUserMutation } from "../../hooks/useAccount";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import SectionLabel from "../ui/SectionLabel";
import RoleToggles from "./RoleToggles";

/** The role toggles, and the screens that stay reachable with the band and venue roles off. */
export default function RoleSection({ roles }) {
  const navigation = useNavigation();
  const { mutate, isPending, variables } = useUpdateUserMutation();
  return (
    <>
      <SectionLabel>Your roles</SectionLabel>
      <RoleToggles
        roles={isPending ? variables.roles : roles}
        onChange={(enabledRoles) => mutate({ roles: enabledRoles })}
      />
      <Card>
        <DetailRow
          icon={FilePenLine}
          title="Agreements"
          subtitle="Your bookings as a band or a venue"
          onPress={() => navigation.navigate("Agreements")}
        />
      </Card>
    </>
  );
}
