const { dropDatabase } = require("./testDatabases");

module.exports = function tearDownRun() {
  return dropDatabase(process.env.TEMPLATE_DATABASE_NAME);
};
