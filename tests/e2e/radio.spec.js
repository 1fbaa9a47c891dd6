const { findText, pressButton, submitEmailedCode } = require("./support/actions");
const { expect, test } = require("./support/fixtures");

test("the playback position advances while the radio plays", async ({ openApp }) => {
  const page = await openApp("/radio");
  await submitEmailedCode(page, "fan@example.com");
  await findText(page, "0:00").waitFor();

  await pressButton(page, /^Play /);

  await expect(page.getByTestId("playback-position")).toHaveText(/^0:0[2-9]$/);
});
