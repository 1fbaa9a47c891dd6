import Guitar from "lucide-react-native/icons/guitar";
import Store from "lucide-react-native/icons/store";
import Card from "../ui/Card";
import ToggleRow from "../ui/ToggleRow";

const OPTIONAL_ROLES = [
  { role: "band", icon: Guitar, title: "I play in a band", subtitle: "Get offers that fit" },
  { role: "venue", icon: Store, title: "I run a venue", subtitle: "Fill your open dates" },
];

/** `onChange` receives the enabled optional roles, which is the `roles` field of `PATCH /me`. */
export default function RoleToggles({ roles, onChange }) {
  function setRoleEnabled(changedRole, isEnabled) {
    const optionalRoles = OPTIONAL_ROLES.map(({ role }) => role);
    onChange(
      optionalRoles.filter((role) => (role === changedRole ? isEnabled : roles.includes(role))),
    );
  }

  return (
    <Card>
      {OPTIONAL_ROLES.map(({ role, ...rowProps }) => (
        <ToggleRow
          key={role}
          {...rowProps}
          value={roles.includes(role)}
          onChange={(isEnabled) => setRoleEnabled(role, isEnabled)}
        />
      ))}
    </Card>
  );
}
