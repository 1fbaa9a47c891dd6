import { registerRootComponent } from "expo";
import App from "../../src/App";
import deviceAdapters from "../../src/adapters/deviceAdapters";
import DevControls from "../controls/DevControls";
import createFakePushService from "../fakes/createFakePushService";
import createOverridableLocation from "./createOverridableLocation";

const adapters = {
  ...deviceAdapters,
  location: createOverridableLocation(deviceAdapters.location),
  pushService: createFakePushService(),
};

registerRootComponent(() => (
  <App adapters={adapters}>
    <DevControls />
  </App>
));
