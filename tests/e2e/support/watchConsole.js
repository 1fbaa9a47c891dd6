/** Appends the page's uncaught errors and its console errors and warnings to `consoleProblems`. */
module.exports = function watchConsole(page, consoleProblems) {
  page.on("pageerror", (error) => consoleProblems.push(error.message));
  page.on("console", (message) => {
    if (["error", "warning"].includes(message.type())) consoleProblems.push(message.text());
  });
};
