/** Runs in the page. Describes each visible control that has no name or is under 44 dp. */
module.exports = function findControlDefects() {
  const MIN_TARGET_SIZE = 44;
  const roles = ["button", "checkbox", "link", "radio", "slider", "switch", "tab"];
  const selector = ["input", "textarea", ...roles.map((role) => `[role=${role}]`)].join();

  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .flatMap(({ ariaLabel, textContent, offsetWidth, offsetHeight, outerHTML }) => {
      const name = ariaLabel || textContent;
      if (!name) return `Control has no name: ${outerHTML.slice(0, 200)}`;
      const isTooSmall = Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE;
      return isTooSmall ? `"${name}" measures ${offsetWidth}x${offsetHeight}` : [];
    });
};
