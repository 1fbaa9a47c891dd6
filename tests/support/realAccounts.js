import { randomUUID } from "node:crypto";
import { create } from "axios";

export function readEmailedCode(server, email) {
  const codeEmail = server.getEmails(email).findLast(({ subject }) => subject.endsWith("code"));
  return codeEmail.text.match(/\d{6}/)[0];
}

/** Returns an HTTP client, separate from the app's, whose requests resolve with the body. */
export function createApi(server, token) {
  const api = create({
    baseURL: server.url,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return api;
}

/** Signs up through the real code flow. Returns `{token, user, api}`. */
export async function createAccount(server, displayName = "Noor Vale") {
  const email = `${randomUUID()}@example.com`;
  const guestApi = createApi(server);
  await guestApi.post("/auth/code", { email });
  const code = readEmailedCode(server, email);
  const session = await guestApi.post("/auth/verify", {
    email,
    code,
    displayName,
    birthDate: "1995-04-12",
  });
  return { ...session, api: createApi(server, session.token) };
}
