import { useNavigation } from "@react-navigation/native";
import FilePenLine from "lucide-react-native/icons/file-pen-line";
import { useUpdateUserMutation } from "../../hooks/useAccount";
import useBookingProfiles from "../../hooks/useBookingProfiles";
import { ROLE_INTROS } from "../booking/roleIntros";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import SectionLabel from "../ui/SectionLabel";
import RoleToggles from "./RoleToggles";

/** The role toggles, the set-up that a role still lacks, and the agreements, which need no role. */
export default function RoleSection({ roles }) {
  const navigation = useNavigation();
  const { mutate, isPending, variables } = useUpdateUserMutation();
  const profiles = useBookingProfiles().data?.profiles;
  const rolesToSetUp = roles.filter(
    (role) => role in ROLE_INTROS && profiles?.every(({ kind }) => kind !== role),
  );
  return (
    <>
      <SectionLabel>Your roles</SectionLabel>
      <RoleToggles
        roles={isPending ? variables.roles : roles}
        onChange={(enabledRoles) => mutate({ roles: enabledRoles })}
      />
      <Card>
        {rolesToSetUp.map((role) => (
          <DetailRow
            key={role}
            icon={ROLE_INTROS[role].icon}
            title={ROLE_INTROS[role].setupLabel}
            subtitle="The next step. It's free."
            onPress={() => navigation.navigate(ROLE_INTROS[role].setupScreen)}
          />
        ))}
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
