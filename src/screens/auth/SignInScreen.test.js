import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressBack, pressButton } from "../../../tests/support/interactions";
import { renderApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";

const server = setUpStubServer();

async function submitEmail() {
  const adapters = await renderApp({ path: "profile" });
  await pressButton("Sign in");
  await fillField("Email", "noor@example.com");
  await pressButton("Email me a code");
  return adapters;
}

async function signInWhileSuspended() {
  server.setRefusal("POST /auth/verify", 403, { code: "account_suspended", message: "Suspended." });
  const adapters = await submitEmail();
  await fillField("6-digit code", "042917");
  return adapters;
}

test.each([
  ["autofilled", "042917"],
  ["pasted", "042 917\n"],
  ["typed on an Arabic keypad", "٠٤٢٩١٧"],
])("a code that is %s is sent in one request", async (source, text) => {
  await submitEmail();

  await fillField("6-digit code", text);

  await screen.findByRole("tab", { name: "Profile" });
  expect(server.getRequests("POST /auth/verify").map(({ body }) => body.code)).toEqual(["042917"]);
});

test("the same email returns to its code while a new one is rate limited", async () => {
  await submitEmail();
  await pressButton("Change email");
  server.setRefusal("POST /auth/code", 429, { code: "rate_limited", message: "Too soon." });

  await pressButton("Email me a code");

  expect(await screen.findByText("Check your email")).toBeOnTheScreen();
});

test("a refused code shows the server's reason", async () => {
  server.setRefusal("POST /auth/verify", 429, { code: "email_locked", message: "Locked out." });
  await submitEmail();

  await fillField("6-digit code", "111111");

  expect(await screen.findByText("Locked out.")).toBeOnTheScreen();
});

test("back from the code returns to the typed email", async () => {
  await submitEmail();
  await screen.findByText("Check your email");

  await pressBack();

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("noor@example.com");
});

test("back from a typed profile asks first", async () => {
  server.setRefusal("POST /auth/verify", 422, { code: "profile_required", message: "New user." });
  await submitEmail();
  await fillField("6-digit code", "042917");
  await fillField("Your name", "Noor");

  await pressBack();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("an invalid email shows the field's message and keeps the text", async () => {
  server.setRefusal("POST /auth/code", 422, {
    code: "invalid_input",
    message: "Invalid.",
    fields: { email: "Enter an email address." },
  });

  await submitEmail();

  expect(await screen.findByText("Enter an email address.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("noor@example.com");
});

test("a request to an unreachable server can be retried", async () => {
  server.setSwitches({ isUnreachable: true });
  await submitEmail();
  await screen.findByText(/Check your connection and try again/);
  server.setSwitches({ isUnreachable: false });

  await pressButton("Email me a code");

  expect(await screen.findByText("Check your email")).toBeOnTheScreen();
});

test("a suspended account can export its data", async () => {
  const { sharing } = await signInWhileSuspended();

  await pressButton(/^Export my data/);

  await waitFor(() => expect(sharing.shareJson).toHaveBeenCalled());
  expect(server.getRequests("POST /suspended-account/export")[0].body.code).toBe("042917");
});

test("a suspended account can be deleted with its code", async () => {
  await signInWhileSuspended();
  await pressButton(/^Delete my account/);

  await pressButton("Delete for good");

  expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  expect(server.getRequests("POST /suspended-account/delete")[0].body.code).toBe("042917");
});
