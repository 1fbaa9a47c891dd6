import Drum from "lucide-react-native/icons/drum";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Music from "lucide-react-native/icons/music";
import Turntable from "lucide-react-native/icons/turntable";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";
import { useGearCatalogueQuery } from "../../hooks/useGear";
import { formatCount } from "../../utils/numberFormats";
import Skeleton from "../skeletons/Skeleton";
import SkeletonBlock from "../skeletons/SkeletonBlock";
import Card from "../ui/Card";
import IconSquare from "../ui/IconSquare";
import QueryView from "../ui/QueryView";
import Text from "../ui/Text";

const STARTER_ICONS = { solo: MicVocal, duo: Users, rock_band: Drum, dj: Turntable };

/** `onSelect` receives the items of the chosen starter rider. */
export default function StarterRiderPicker({ onSelect }) {
  const catalogueQuery = useGearCatalogueQuery();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={132} radius={radii.nested} />
    </Skeleton>
  );

  function renderStarter({ id, name, items }) {
    return (
      <Card key={id} aria-label={name} style={styles.starter} onPress={() => onSelect(items)}>
        <IconSquare icon={STARTER_ICONS[id] ?? Music} />
        <View style={styles.text}>
          <Text variant="label">{name}</Text>
          <Text variant="caption">{formatCount(items.length, "item")}</Text>
        </View>
      </Card>
    );
  }

  return (
    <QueryView query={catalogueQuery} skeleton={skeleton}>
      {({ starterRiders }) => <View style={styles.grid}>{starterRiders.map(renderStarter)}</View>}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginVertical: 4 },
  starter: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 10,
    paddingRight: 4,
    borderRadius: radii.nested,
  },
  text: { flex: 1 },
});
