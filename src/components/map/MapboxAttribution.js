import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { openWebPage } from "../../services/externalApps";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export const MAP_ATTRIBUTION_LINKS = [
  { label: "© Mapbox", url: "https://www.mapbox.com/about/maps/" },
  { label: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
  { label: "Improve this map", url: "https://www.mapbox.com/map-feedback/" },
];
const LINK_HIT_SLOP = { top: 14, bottom: 14 };

/** The logo and links that Mapbox's terms require on every map that shows its tiles. */
export default function MapboxAttribution({ bottom }) {
  return (
    <Row gap={6} style={[styles.row, { bottom }]}>
      <Image
        source={require("../../../assets/mapbox-logo.png")}
        accessibilityLabel="Mapbox"
        contentFit="contain"
        style={styles.logo}
      />
      <View style={styles.spacer} />
      {MAP_ATTRIBUTION_LINKS.map(({ label, url }) => (
        <Touchable key={url} role="link" hitSlop={LINK_HIT_SLOP} onPress={() => openWebPage(url)}>
          <Text variant="caption" allowFontScaling={false} style={styles.link}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The margin clears the curve of the tab bar.
  row: { position: "absolute", left: 8, right: 8, marginBottom: 14, pointerEvents: "box-none" },
  logo: { width: 69, height: 18, flexShrink: 1 },
  spacer: { flex: 1 },
  link: { fontSize: 9, color: colors.textBody },
});
