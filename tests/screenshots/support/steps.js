const actions = require("../../e2e/support/actions");

// Each function returns a step, which is a function of the page.

const pressButton = (name) => (page) => actions.pressButton(page, name);
const pressControl = (role, name) => (page) => actions.pressControl(page, role, name);
const selectTab = (name) => pressControl("tab", name);
const fillField = (label, text) => (page) => actions.fillField(page, label, text);
const pickDate = (label, value) => (page) => actions.pickDate(page, label, value);
const waitForText = (text) => (page) => actions.findText(page, text).first().waitFor();

const chooseFile = (buttonName, file) => async (page) => {
  const fileChooser = page.waitForEvent("filechooser");
  await actions.pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
};

const selectFakeLocation = (presetLabel) => async (page) => {
  // The tab is hidden, so it cannot receive a real click.
  await page.getByLabel("Developer controls").dispatchEvent("click");
  await actions.pressControl(page, "radio", presetLabel);
};

const disconnectNetwork = () => (page) => page.context().setOffline(true);

module.exports = {
  chooseFile,
  disconnectNetwork,
  fillField,
  pickDate,
  pressButton,
  pressControl,
  selectFakeLocation,
  selectTab,
  waitForText,
};
