import { screen } from "@testing-library/react-native";
import { lightFormat } from "date-fns/lightFormat";
import { subYears } from "date-fns/subYears";
import { useAuthStore } from "../../src/stores/authStore";
import { fillField, pickDate, pressButton, pressControl } from "../support/interactions";
import { createApi, readEmailedCode } from "../support/realAccounts";
import { renderApp, restartApp } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const EMAIL = "noor@example.com";

const server = setUpRealServer();

async function signUp(birthDate, { path = "profile", buttonLabel = "Sign in" } = {}) {
  const adapters = await renderApp({ path });
  await pressButton(buttonLabel);
  await fillField("Email", EMAIL);
  await pressButton("Email me a code");
  await screen.findByText("Check your email");
  await fillField("6-digit code", readEmailedCode(server, EMAIL));
  await fillField("Your name", "Noor Vale");
  await pickDate("Date of birth", birthDate);
  await pressButton("Create account");
  return adapters;
}

function getSignedInUser() {
  return createApi(server, useAuthStore.getState().token).get("/me");
}

test("acceptance check 4: a date of birth 15 years ago blocks sign-up", async () => {
  await signUp(lightFormat(subYears(new Date(), 15), "yyyy-MM-dd"));

  expect(await screen.findByText(/16 or older to create an account/)).toBeOnTheScreen();
  expect((await server.executeSql("SELECT FROM users")).rowCount).toBe(0);
});

test("the role step enables the band role and opens Bookings", async () => {
  await signUp("1995-04-12");

  await pressControl("switch", "I play in a band");
  await pressButton("Continue");

  expect(await screen.findByRole("tab", { name: "Bookings", selected: true })).toBeOnTheScreen();
  expect((await getSignedInUser()).roles).toEqual(["audience", "band"]);
});

test("a sign-up for a band's set-up skips the role step", async () => {
  await signUp("1995-04-12", { path: "bookings", buttonLabel: "Set up your band" });

  expect(await screen.findByLabelText("Band name")).toBeOnTheScreen();
});

test("a sign-in survives a restart", async () => {
  const adapters = await signUp("1958-11-23");
  await pressButton("I'm here to listen");

  await restartApp({ adapters });

  expect(await getSignedInUser()).toMatchObject({ email: EMAIL, birthDate: "1958-11-23" });
});
