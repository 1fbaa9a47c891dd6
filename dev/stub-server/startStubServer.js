const { once } = require("node:events");
const { setTimeout: delay } = require("node:timers/promises");
const cors = require("cors");
const express = require("express");
const { buildFixture, listOperations, validateFixture } = require("./apiContract");

const DEFAULT_SWITCHES = { delayMs: 0, isEmpty: false, isFailing: false, isUnreachable: false };
const FAILURE_BODY = { code: "internal_error", message: "Something went wrong on our side." };

/** Serves a fixture for every route in openapi.json. It holds no business rules. */
async function startStubServer({ port = 0, extendServer } = {}) {
  const operations = listOperations();
  const overrides = new Map();
  let switches = DEFAULT_SWITCHES;
  const requests = [];

  function buildDefaultResponse({ status, schemaName }) {
    const body = schemaName && buildFixture(schemaName);
    return { status, body: switches.isEmpty && body?.items ? { ...body, items: [] } : body };
  }

  async function handleRequest(operation, request, response) {
    const { body, params, query } = request;
    const recordedRequest = { key: operation.key, body, params, query };
    requests.push(recordedRequest);
    await delay(switches.delayMs);
    if (switches.isUnreachable) return request.socket.destroy();
    if (switches.isFailing) return response.status(500).json(FAILURE_BODY);

    const override = overrides.get(operation.key);
    const result = override ? await override(recordedRequest) : buildDefaultResponse(operation);
    response.status(result.status).json(result.body);
  }

  function findOperation(key) {
    const operation = operations.find((candidate) => candidate.key === key);
    if (!operation) throw new Error(`openapi.json has no operation with key="${key}"`);
    return operation;
  }

  const app = express().use(cors(), express.json());
  for (const operation of operations) {
    app[operation.method](operation.path.replace(/{(\w+)}/g, ":$1"), (request, response) =>
      handleRequest(operation, request, response),
    );
  }
  const server = app.listen(port, "127.0.0.1");
  server.keepAliveTimeout = 0;
  extendServer?.(app, server);
  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** The session token that every sign-in returns. */
    token: buildFixture("SessionResponse").token,
    buildFixture,

    /** `fields`, or the result of `fields(request)`, is merged over the route's fixture. */
    setResponse(key, fields) {
      const { status, schemaName } = findOperation(key);
      function buildResponse(values) {
        const body = buildFixture(schemaName, values);
        validateFixture(schemaName, body);
        return { status, body };
      }
      if (typeof fields === "function") {
        overrides.set(key, async (request) => buildResponse(await fields(request)));
      } else {
        const response = buildResponse(fields);
        overrides.set(key, () => response);
      }
    },

    setRefusal(key, status, body) {
      validateFixture("ErrorResponse", body);
      overrides.set(findOperation(key).key, () => ({ status, body }));
    },

    /** @param {Partial<typeof DEFAULT_SWITCHES>} changes */
    setSwitches(changes) {
      switches = { ...switches, ...changes };
    },

    getRequests: (key) => requests.filter((request) => request.key === findOperation(key).key),

    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

module.exports = startStubServer;
