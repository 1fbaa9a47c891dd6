import "@expo/metro-runtime";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import App from "../../src/App";
import DevControls from "../controls/DevControls";
import createFakeCalendar from "../fakes/createFakeCalendar";
import createFakeCamera from "../fakes/createFakeCamera";
import createFakeLocation from "../fakes/createFakeLocation";
import createFakePushService from "../fakes/createFakePushService";
import PermissionToggle from "./PermissionToggle";
import PreviewDatePicker from "./PreviewDatePicker";
import PreviewMapView from "./PreviewMapView";
import ignoreMediaPlayRejections from "./ignoreMediaPlayRejections";
import installPreviewUploads from "./installPreviewUploads";
import "./phoneFrame.css";
import preserveCoveredScreenLayout from "./preserveCoveredScreenLayout";
import previewDocumentViewer from "./previewDocumentViewer";
import previewSharing from "./previewSharing";

const adapters = {
  DatePicker: PreviewDatePicker,
  MapView: PreviewMapView,
  calendar: createFakeCalendar(),
  camera: createFakeCamera(),
  crashReporter: { reportError: console.error },
  documentViewer: previewDocumentViewer,
  location: createFakeLocation(),
  pushService: createFakePushService(),
  secureStore: AsyncStorage,
  sharing: previewSharing,
};

ignoreMediaPlayRejections();
installPreviewUploads();
preserveCoveredScreenLayout();
registerRootComponent(() => (
  <App adapters={adapters}>
    <DevControls>
      <PermissionToggle />
    </DevControls>
  </App>
));
