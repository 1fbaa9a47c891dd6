import AudioWaveform from "lucide-react-native/icons/audio-waveform";
import CassetteTape from "lucide-react-native/icons/cassette-tape";
import Disc3 from "lucide-react-native/icons/disc-3";
import Drum from "lucide-react-native/icons/drum";
import Flame from "lucide-react-native/icons/flame";
import Guitar from "lucide-react-native/icons/guitar";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Moon from "lucide-react-native/icons/moon";
import Music from "lucide-react-native/icons/music";
import Piano from "lucide-react-native/icons/piano";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sun from "lucide-react-native/icons/sun";
import Trees from "lucide-react-native/icons/trees";
import Zap from "lucide-react-native/icons/zap";
import { stylePalettes } from "./theme";

/** Bundled with the app, so that pins and chips render offline. */
export const MUSIC_STYLES = [
  { id: "rock", name: "Rock", icon: Guitar },
  { id: "indie", name: "Indie", icon: CassetteTape },
  { id: "pop", name: "Pop", icon: Sparkles },
  { id: "punk", name: "Punk", icon: Zap },
  { id: "metal", name: "Metal", icon: Flame },
  { id: "electronic", name: "Electronic", icon: AudioWaveform },
  { id: "hip-hop", name: "Hip-hop", icon: MicVocal },
  { id: "soul", name: "Soul & funk", icon: Disc3 },
  { id: "jazz", name: "Jazz", icon: Piano },
  { id: "blues", name: "Blues", icon: Moon },
  { id: "folk", name: "Folk & country", icon: Trees },
  { id: "reggae", name: "Reggae", icon: Sun },
  { id: "latin", name: "Latin", icon: Drum },
  { id: "classical", name: "Classical", icon: Music },
].map((style) => ({ ...style, palette: stylePalettes[style.id] }));

export function getMusicStyle(styleId) {
  return MUSIC_STYLES.find((style) => style.id === styleId);
}

/** `Indie, Rock` */
export function formatStyleNames(styleIds, separator = ", ") {
  return styleIds.map((styleId) => getMusicStyle(styleId).name).join(separator);
}
