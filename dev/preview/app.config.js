const { version } = require("../../package.json");

module.exports = {
  name: "Earshot",
  version,
  slug: "earshot-preview",
  scheme: "earshot",
  platforms: ["web"],
  web: { bundler: "metro", output: "single", favicon: "../../assets/icon.png" },
};
