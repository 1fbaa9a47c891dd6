import BandEditorScreen from "../../screens/stack/BandEditorScreen";
import BandProfileScreen from "../../screens/stack/BandProfileScreen";

export default [
  { name: "BandProfile", component: BandProfileScreen, path: "bands/:bandId" },
  {
    name: "BandEditor",
    component: BandEditorScreen,
    path: "band-editor/:bandId?",
    isPrivate: true,
  },
];
