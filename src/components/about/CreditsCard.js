import { StyleSheet, View } from "react-native";
import { openWebPage } from "../../services/externalApps";
import { MAP_ATTRIBUTION_LINKS } from "../map/MapboxAttribution";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";

const CREDITS = [
  {
    title: "Places",
    text: "Place and postcode data from GeoNames (geonames.org), licensed under CC BY 4.0. Filtered and modified.",
    links: [
      { label: "GeoNames", url: "https://www.geonames.org/" },
      { label: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" },
    ],
  },
  {
    title: "Maps",
    text: "Map tiles from Mapbox, with data from OpenStreetMap contributors.",
    links: MAP_ATTRIBUTION_LINKS,
  },
  {
    title: "Fonts",
    text: "Manrope (modified) and Chivo, by their project authors, under the SIL Open Font License 1.1.",
    links: [{ label: "Open Font License", url: "https://openfontlicense.org/" }],
  },
  {
    title: "Icons",
    text: "Lucide, under the ISC License. Some derive from Feather, under the MIT License.",
    links: [{ label: "Lucide licence", url: "https://lucide.dev/license" }],
  },
];

export default function CreditsCard() {
  return (
    <Card>
      {CREDITS.map(({ title, text, links }) => (
        <View key={title}>
          <Text variant="subheading">{title}</Text>
          <Text>{text}</Text>
          <Row wraps gap={0}>
            {links.map(({ label, url }) => (
              <TextButton
                key={url}
                role="link"
                label={label}
                style={styles.link}
                onPress={() => openWebPage(url)}
              />
            ))}
          </Row>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { paddingLeft: 0, paddingRight: 16 },
});
