import { setMaxListeners } from "node:events";
import apiClient from "../../src/lib/apiClient";
import { enableRealSockets } from "./realSocket";

/** Points the app at `server`. Requests end with their test, so none changes the next test's state. */
function connectApp(server) {
  let abortController;
  beforeEach(() => {
    abortController = new AbortController();
    setMaxListeners(Infinity, abortController.signal);
    Object.assign(apiClient.defaults, { baseURL: server.url, signal: abortController.signal });
  });
  afterEach(() => abortController.abort());
}

/** Returns an object that holds the methods of a new stub server during each test. */
export function setUpStubServer() {
  const server = {};
  beforeEach(async () => {
    Object.assign(server, await global.serverLaunchers.startStubServer());
  });
  connectApp(server);
  afterEach(() => server.stopServer());
  return server;
}

/** Returns an object that holds the methods of the file's server, which is emptied for each test. */
export function setUpRealServer() {
  const server = {};
  beforeAll(async () => {
    enableRealSockets();
    Object.assign(server, await global.serverLaunchers.startRealServer());
  });
  beforeEach(() => server.deleteUserData());
  connectApp(server);
  afterAll(() => server.stopServer());
  return server;
}
