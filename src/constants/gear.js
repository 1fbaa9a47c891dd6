import Armchair from "lucide-react-native/icons/armchair";
import AudioLines from "lucide-react-native/icons/audio-lines";
import Cable from "lucide-react-native/icons/cable";
import CloudFog from "lucide-react-native/icons/cloud-fog";
import DoorOpen from "lucide-react-native/icons/door-open";
import Drum from "lucide-react-native/icons/drum";
import Guitar from "lucide-react-native/icons/guitar";
import Headphones from "lucide-react-native/icons/headphones";
import KeyboardMusic from "lucide-react-native/icons/keyboard-music";
import Layers from "lucide-react-native/icons/layers";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Mic from "lucide-react-native/icons/mic";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Music from "lucide-react-native/icons/music";
import Piano from "lucide-react-native/icons/piano";
import Plug from "lucide-react-native/icons/plug";
import Projector from "lucide-react-native/icons/projector";
import RadioReceiver from "lucide-react-native/icons/radio-receiver";
import SlidersVertical from "lucide-react-native/icons/sliders-vertical";
import Speaker from "lucide-react-native/icons/speaker";
import Spotlight from "lucide-react-native/icons/spotlight";
import Turntable from "lucide-react-native/icons/turntable";
import UserCog from "lucide-react-native/icons/user-cog";

export const GEAR_CATEGORIES = [
  { id: "PA", name: "PA and sound", icon: Speaker },
  { id: "backline", name: "Backline", icon: Drum },
  { id: "lights", name: "Lights", icon: Lightbulb },
  { id: "stage", name: "Stage", icon: Layers },
];

/** An item that is not listed here has its category's icon. */
const GEAR_IDS_BY_ICON = [
  [Armchair, ["chair", "bar_stool"]],
  [AudioLines, ["monitor_mix", "vocal_fx"]],
  [Cable, ["xlr_cable", "jack_cable", "stage_box", "playback_input"]],
  [CloudFog, ["hazer"]],
  [DoorOpen, ["dressing_room"]],
  [Guitar, ["guitar_amp", "bass_amp", "guitar_stand"]],
  [Headphones, ["iem"]],
  [KeyboardMusic, ["keyboard", "keyboard_stand"]],
  [Mic, ["instrument_mic", "condenser_mic", "kick_mic", "drum_mic"]],
  [Mic, ["mic_stand_boom", "mic_stand_short", "mic_stand_straight"]],
  [MicVocal, ["vocal_mic", "wireless_mic"]],
  [Music, ["music_stand"]],
  [Piano, ["acoustic_piano"]],
  [Plug, ["power_outlet", "extension_lead"]],
  [Projector, ["projector"]],
  [RadioReceiver, ["di_box"]],
  [SlidersVertical, ["mixing_desk", "dj_mixer", "lighting_desk"]],
  [Speaker, ["guitar_cab", "bass_cab"]],
  [Spotlight, ["spotlight", "moving_head"]],
  [Turntable, ["dj_player", "turntable"]],
  [UserCog, ["sound_engineer", "lighting_operator"]],
];

export function getGearIcon({ id, category }) {
  const [icon] = GEAR_IDS_BY_ICON.find(([, gearIds]) => gearIds.includes(id)) ?? [];
  return icon ?? GEAR_CATEGORIES.find((candidate) => candidate.id === category).icon;
}
