module.exports = {
  name: "Earshot",
  slug: "earshot-preview",
  scheme: "earshot",
  platforms: ["web"],
  web: { bundler: "metro", output: "single", favicon: "../../assets/icon.png" },
};
