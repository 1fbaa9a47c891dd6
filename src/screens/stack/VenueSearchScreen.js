import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import EmptyResultView from "../../components/ui/EmptyResultView";
import PagedList from "../../components/ui/PagedList";
import Screen from "../../components/ui/Screen";
import ScreenFooter from "../../components/ui/ScreenFooter";
import ScreenHeader from "../../components/ui/ScreenHeader";
import VenueRow from "../../components/venue/VenueRow";
import VenueSearchInput from "../../components/venue/VenueSearchInput";
import { sizes } from "../../constants/theme";
import { useVenueSearchQuery } from "../../hooks/useVenues";

const INTRODUCTION = {
  icon: Store,
  title: "Start with its name",
  message: "Your venue may already be on Earshot. If it isn't, you can add it in a minute.",
};
const NO_MATCH = {
  icon: SearchX,
  title: "No venue by that name",
  message: "Check the spelling, or add it as a new venue.",
};

export default function VenueSearchScreen({ navigation }) {
  const [text, setText] = useState("");
  const query = useVenueSearchQuery(text);
  const name = text.trim();

  function renderVenue({ item: venue }) {
    const openClaim = () => navigation.navigate("VenueClaim", { venueId: venue.id });
    return (
      <Card>
        <VenueRow venue={venue} onPress={openClaim} />
      </Card>
    );
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
        <ScreenHeader title="Find your venue" subtitle="Claim it for free" />
        <View style={styles.search}>
          <VenueSearchInput value={text} onChangeText={setText} />
        </View>
        <View style={styles.flexible}>
          <PagedList
            query={query}
            keyboardDismissMode="on-drag"
            emptyView={<EmptyResultView {...(name ? NO_MATCH : INTRODUCTION)} />}
            renderItem={renderVenue}
          />
        </View>
        <ScreenFooter>
          <Button
            label="Add a new venue"
            icon={Plus}
            variant={query.data?.items.length === 0 ? "primary" : "secondary"}
            onPress={() => navigation.navigate("VenueEditor", { name })}
          />
        </ScreenFooter>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, overflow: "hidden" },
  search: { paddingHorizontal: sizes.gutter, paddingTop: 12, paddingBottom: 8 },
});
