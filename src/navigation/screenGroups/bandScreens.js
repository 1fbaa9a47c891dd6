import BandEditorScreen from "../../screens/stack/BandEditorScreen";
import BandProfileScreen from "../../screens/stack/BandProfileScreen";
import GigEditorScreen from "../../screens/stack/GigEditorScreen";

export default [
  { name: "BandProfile", component: BandProfileScreen, path: "bands/:bandId" },
  {
    name: "BandEditor",
    component: BandEditorScreen,
    path: "band-editor/:bandId?",
    isPrivate: true,
  },
  {
    name: "GigEditor",
    component: GigEditorScreen,
    path: "bands/:bandId/gig-editor/:gigId?",
    isPrivate: true,
  },
];
