// Earlier screens of the stack stay in the document, so every locator is limited to visible nodes.

function findControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).filter({ visible: true });
}

function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function pressControl(page, role, name) {
  return findControl(page, role, name).first().click();
}

function pressButton(page, name) {
  return pressControl(page, "button", name);
}

function fillField(page, label, text) {
  return findControl(page, "textbox", label).fill(text);
}

async function pickDate(page, label, value) {
  await pressButton(page, label);
  await page.getByLabel("Picker value").fill(value);
  await pressButton(page, "Done");
}

async function getEmailedCode(email) {
  const emails = await (await fetch(`${process.env.E2E_API_URL}/dev/emails`)).json();
  const { subject } = emails.findLast(
    (item) => item.recipient === email && /^\d{6} /.test(item.subject),
  );
  return subject.slice(0, 6);
}

async function submitEmailedCode(page, email) {
  await pressButton(page, "Sign in");
  await fillField(page, "Email", email);
  await pressButton(page, "Email me a code");
  await findText(page, "Check your email").waitFor();
  await fillField(page, "6-digit code", await getEmailedCode(email));
  await findText(page, "Check your email").waitFor({ state: "detached" });
}

module.exports = {
  fillField,
  findControl,
  findText,
  getEmailedCode,
  pickDate,
  pressButton,
  pressControl,
  submitEmailedCode,
};
