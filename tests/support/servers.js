import apiClient from "../../src/lib/apiClient";
import { enableRealSockets } from "./realSocket";

/** Returns an object that holds the server's methods once the file's tests start. */
function setUpServer(startServer) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer());
  });
  beforeEach(async () => {
    apiClient.defaults.baseURL = server.url;
    await server.resetState();
  });
  afterAll(() => server.stopServer());
  return server;
}

export function setUpStubServer() {
  return setUpServer(global.serverLaunchers.startStubServer);
}

export function setUpRealServer() {
  beforeAll(enableRealSockets);
  return setUpServer(global.serverLaunchers.startRealServer);
}
