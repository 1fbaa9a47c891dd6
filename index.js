import { registerRootComponent } from "expo";
import App from "./src/App";
import deviceAdapters from "./src/adapters/deviceAdapters";

deviceAdapters.crashReporter.startReporting();

registerRootComponent(() => <App adapters={deviceAdapters} />);
