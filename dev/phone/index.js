import { registerRootComponent } from "expo";
import App from "../../src/App";
import deviceAdapters from "../../src/adapters/deviceAdapters";
import DevControls from "../controls/DevControls";
import createFakePushService from "../fakes/createFakePushService";

const adapters = { ...deviceAdapters, pushService: createFakePushService() };

registerRootComponent(() => (
  <App adapters={adapters}>
    <DevControls />
  </App>
));
