import Download from "lucide-react-native/icons/download";
import { ActivityIndicator } from "react-native";
import { colors } from "../../constants/theme";
import { useExportAccountMutation } from "../../hooks/useAccount";
import DetailRow from "../ui/DetailRow";

export default function ExportDataRow({ credentials }) {
  const { mutate: exportAccount, isPending } = useExportAccountMutation(credentials);
  return (
    <DetailRow
      icon={Download}
      title="Export my data"
      subtitle="Save or send a copy as a file"
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => exportAccount()}
    >
      {isPending && <ActivityIndicator color={colors.primary} />}
    </DetailRow>
  );
}
