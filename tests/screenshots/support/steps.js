const actions = require("../../e2e/support/actions");
const { resetCodeLimits } = require("./demoData");

// Each function returns a step, which is a function of the page, or a list of steps.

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

// The tab is hidden, so it cannot receive a real click.
const openDevControls = (page) => page.getByLabel("Developer controls").dispatchEvent("click");

const selectFakeLocation = (presetLabel) => async (page) => {
  await openDevControls(page);
  await actions.pressControl(page, "radio", presetLabel);
};

const denyPermissions = () => async (page) => {
  await openDevControls(page);
  await actions.pressControl(page, "switch", "Deny permissions");
  await actions.pressButton(page, "Close");
};

const disconnectNetwork = () => (page) => page.context().setOffline(true);

/** Makes each later upload report 60% and never finish. */
const stallUploads = () => (page) =>
  page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (!(body instanceof FormData)) return send.call(this, body);
      const progress = { lengthComputable: true, loaded: 60, total: 100 };
      this.upload.dispatchEvent(new ProgressEvent("progress", progress));
    };
  });

/** Addresses each later message to an unknown thread, so that the server refuses it. */
const misaddressMessages = () => (page) =>
  page.evaluate(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (text) {
      send.call(this, text.replace(/(?<="applicationId":")[^"]+/, crypto.randomUUID()));
    };
  });

function requestCode(email) {
  return [pressButton("Sign in"), fillField("Email", email), pressButton("Email me a code")];
}

function submitCode(email) {
  const fillCode = async (page) =>
    fillField("6-digit code", await actions.getEmailedCode(email))(page);
  return [() => resetCodeLimits(email), ...requestCode(email), fillCode];
}

module.exports = {
  chooseFile,
  denyPermissions,
  disconnectNetwork,
  fillField,
  misaddressMessages,
  pickDate,
  pressButton,
  pressControl,
  requestCode,
  selectFakeLocation,
  selectTab,
  stallUploads,
  submitCode,
  waitForText,
};
