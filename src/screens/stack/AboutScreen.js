import Constants from "expo-constants";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import CreditsCard from "../../components/about/CreditsCard";
import dataStatements from "../../components/about/dataStatements";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import ScreenScrollView from "../../components/ui/ScreenScrollView";
import SectionLabel from "../../components/ui/SectionLabel";
import StatementCard from "../../components/ui/StatementCard";
import Text from "../../components/ui/Text";
import { radii } from "../../constants/theme";

export default function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <View style={styles.identity}>
          <Image aria-hidden source={require("../../../assets/icon.png")} style={styles.icon} />
          <Text variant="title">Earshot</Text>
          <Text style={styles.tagline}>
            Live music near you. Free for fans, bands and venues, with no commission.
          </Text>
          <Text selectable variant="caption">
            Version {Constants.expoConfig.version}
          </Text>
        </View>
        <SectionLabel>What we keep</SectionLabel>
        <StatementCard statements={dataStatements} />
        <SectionLabel>Credits</SectionLabel>
        <CreditsCard />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: 4, paddingVertical: 12 },
  icon: { width: 80, height: 80, marginBottom: 8, borderRadius: radii.card },
  tagline: { maxWidth: 280, textAlign: "center" },
});
