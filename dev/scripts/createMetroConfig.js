const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const WATCHED_DIRECTORIES = ["assets", "dev", "src"];

/** Expo's default configuration. It also watches the source outside the entry, for Fast Refresh. */
module.exports = function createMetroConfig(entryDirectory) {
  const watchFolders = WATCHED_DIRECTORIES.map((name) => path.resolve(__dirname, "../..", name));
  return { ...getDefaultConfig(entryDirectory), watchFolders };
};
