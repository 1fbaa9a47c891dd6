const { once } = require("node:events");
const { createServer } = require("node:net");
const { selectPort } = require("./prerequisites");

const server = createServer();
const getBusyPort = () => server.address().port;

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => once(server.close(), "close"));

test("selectPort replaces a default port that is in use", async () => {
  expect(await selectPort("API_PORT", getBusyPort(), {})).not.toBe(getBusyPort());
});

test("selectPort refuses a configured port that is in use", async () => {
  const environment = { API_PORT: String(getBusyPort()) };

  await expect(selectPort("API_PORT", 8000, environment)).rejects.toThrow("is in use");
});

test.each(["abc", "0", "65536"])("selectPort refuses API_PORT=%s", async (value) => {
  await expect(selectPort("API_PORT", 8000, { API_PORT: value })).rejects.toThrow("is not a port");
});
