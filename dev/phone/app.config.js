const createAppConfig = require("../../app.config");

// The development build supplies the native configuration, so only the identity is needed here.
const { name, slug, scheme, version, platforms } = createAppConfig();

module.exports = { name, slug, scheme, version, platforms };
