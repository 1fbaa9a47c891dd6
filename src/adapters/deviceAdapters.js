import DeviceDatePicker from "./DeviceDatePicker";
import DeviceMapView from "./DeviceMapView";
import deviceCalendar from "./deviceCalendar";
import deviceCamera from "./deviceCamera";
import deviceCrashReporter from "./deviceCrashReporter";
import deviceDocumentViewer from "./deviceDocumentViewer";
import deviceLocation from "./deviceLocation";
import devicePushService from "./devicePushService";
import deviceSecureStore from "./deviceSecureStore";
import deviceSharing from "./deviceSharing";

export default {
  DatePicker: DeviceDatePicker,
  MapView: DeviceMapView,
  calendar: deviceCalendar,
  camera: deviceCamera,
  crashReporter: deviceCrashReporter,
  documentViewer: deviceDocumentViewer,
  location: deviceLocation,
  pushService: devicePushService,
  secureStore: deviceSecureStore,
  sharing: deviceSharing,
};
