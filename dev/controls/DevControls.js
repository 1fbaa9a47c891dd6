import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../src/adapters/AdapterContext";
import Chip from "../../src/components/ui/Chip";
import ChipGroup from "../../src/components/ui/ChipGroup";
import SectionLabel from "../../src/components/ui/SectionLabel";
import Sheet from "../../src/components/ui/Sheet";
import Text from "../../src/components/ui/Text";
import Touchable from "../../src/components/ui/Touchable";
import { colors } from "../../src/constants/theme";
import { setLocationPermission, setPosition } from "../../src/stores/positionStore";
import LatestCodeNotice from "./LatestCodeNotice";
import LoginList from "./LoginList";
import { LOCATION_PRESETS } from "./locationPresets";

/** A tab in the right gutter, where no screen has a control. `children` end its sheet. */
export default function DevControls({ children }) {
  const { location } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedPreset, setSelectedPreset] = useState(null);
  const closeSheet = () => setIsOpen(false);

  function selectPreset(preset) {
    const { position, permission = "granted" } = preset;
    location.setPermission(permission);
    location.setPosition(position);
    // On a phone, the app notices these two changes when it returns from Settings.
    setLocationPermission(permission);
    if (!position) setPosition(null);
    setSelectedPreset(preset);
    closeSheet();
  }

  return (
    <>
      <Touchable aria-label="Developer controls" style={styles.tab} onPress={() => setIsOpen(true)}>
        <Text variant="captionStrong" allowFontScaling={false} style={styles.tabLabel}>
          {"D\nE\nV"}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title="Developer controls" onClose={closeSheet}>
          <LatestCodeNotice />
          <View style={styles.section}>
            <SectionLabel>Sign in as</SectionLabel>
            <LoginList onSignIn={closeSheet} />
          </View>
          <View style={styles.section}>
            <SectionLabel>Fake location</SectionLabel>
            <ChipGroup>
              {LOCATION_PRESETS.map((preset) => (
                <Chip
                  key={preset.label}
                  role="radio"
                  label={preset.label}
                  isSelected={preset === selectedPreset}
                  onPress={() => selectPreset(preset)}
                />
              ))}
            </ChipGroup>
          </View>
          {children}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "42%",
    right: 0,
    width: 14,
    height: 48,
    justifyContent: "center",
    borderTopLeftRadius: 7,
    borderBottomLeftRadius: 7,
    backgroundColor: colors.backdrop,
  },
  tabLabel: { fontSize: 9, lineHeight: 11, textAlign: "center", color: colors.textInverse },
  section: { gap: 8 },
});
