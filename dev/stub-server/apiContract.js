const Ajv = require("ajv/dist/2020");
const { sample } = require("openapi-sampler");
const openApiDocument = require("../../server/openapi.json");

// The sampler's default for a string is "string", which the app cannot format as these fields.
const STRING_EXAMPLES = [
  [/Local$/, "2030-05-17T21:00:00"],
  [/(At|Deadline|^applyBy|^date)$/, "2030-05-18T02:00:00Z"],
  [/^timeZone$/, "America/Chicago"],
  [/^currency$/, "USD"],
  [/^fee|Fee$/, "350.00"],
  [/^email$/, "noor@example.com"],
  [/^token$/, buildUnsignedToken({ sub: "497f6eca-6276-4993-bfeb-53cbbbba6f08", exp: 4102444800 })],
];

function buildUnsignedToken(claims) {
  return `stub.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.stub`;
}

function addExample(name, property) {
  if (property.anyOf?.some(({ type }) => type === "null")) return { type: "null" };
  const example = STRING_EXAMPLES.find(([pattern]) => pattern.test(name))?.[1];
  return example && property.type === "string" ? { const: example } : property;
}

function buildSamplingDocument() {
  const document = structuredClone(openApiDocument);
  for (const { properties = {} } of Object.values(document.components.schemas)) {
    for (const name of Object.keys(properties)) {
      properties[name] = addExample(name, properties[name]);
    }
  }
  return document;
}

const samplingDocument = buildSamplingDocument();
const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(openApiDocument, "api");

/** Returns a schema-valid value of a named schema. Nullable fields are null unless overridden. */
function buildFixture(schemaName, overrides = {}) {
  const schema = samplingDocument.components.schemas[schemaName];
  if (!schema) throw new Error(`openapi.json has no schemaName=${schemaName}`);
  return { ...sample(schema, { quiet: true }, samplingDocument), ...overrides };
}

function validateFixture(schemaName, value) {
  if (!ajv.validate(`api#/components/schemas/${schemaName}`, value)) {
    throw new Error(`The fixture does not match schemaName=${schemaName}: ${ajv.errorsText()}`);
  }
}

/** Lists each operation with its key (`GET /gigs/{id}`), success status and response schema. */
function listOperations() {
  return Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { responses }]) => {
      const status = Object.keys(responses).find((code) => code.startsWith("2"));
      const reference = responses[status].content?.["application/json"]?.schema.$ref;
      return {
        key: `${method.toUpperCase()} ${path}`,
        method,
        path,
        status: Number(status),
        schemaName: reference?.split("/").at(-1),
      };
    }),
  );
}

module.exports = { buildFixture, listOperations, validateFixture };
