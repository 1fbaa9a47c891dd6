import "react-native-gesture-handler/jestSetup";
import "./mocks/libraryMocks";
import "./mocks/socketMocks";
import "./native/audio";
import "./native/filePickers";
import "./native/haptics";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure } from "@testing-library/react-native";
import queryClient from "../../src/lib/queryClient";
import { resetAppMemory } from "./appMemory";
import { setNetworkConnected } from "./network";

configure({ asyncUtilTimeout: 20_000 });

// Screens run on real timers and sockets. CI logs a failure in full and repeats that test once.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// A request that settles after its test would start a garbage collection timer and delay exit.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, gcTime: Infinity },
});

// Responses from real HTTP servers arrive outside act(). The Testing Library still enables the
// act environment for its own renders and events.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  resetAppMemory();
  setNetworkConnected(true);
  await AsyncStorage.clear();
});

// React captures a stack trace for each element, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 10;
