const { generateDatabaseName } = require("./testDatabases");

module.exports = function setUpRun() {
  process.env.TEMPLATE_DATABASE_NAME = generateDatabaseName();
  // A zone far from UTC and from every test venue exposes code that uses the phone's zone.
  process.env.TZ = "Pacific/Auckland";
};
