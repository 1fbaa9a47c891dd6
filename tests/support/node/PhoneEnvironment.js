const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const startStubServer = require("../../../dev/stub-server/startStubServer");
const startRealServer = require("./startRealServer");

/** Runs the test servers in plain Node, outside the sandbox that imitates React Native. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.serverLaunchers = { startRealServer, startStubServer };
  }
};
