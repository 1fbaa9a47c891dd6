const calculateContrast = require("../../support/calculateContrast");

const MIN_TEXT_CONTRAST = 4.5;

/** Runs in the page. Lists the visible texts that lie on a plain colour rather than on a picture. */
function listTextColors() {
  const hasOwnText = (element) => element.firstChild?.nodeType === Node.TEXT_NODE;
  const isBackdrop = (element) =>
    getComputedStyle(element).position === "absolute" &&
    element.offsetHeight >= element.parentElement.clientHeight;

  function findBackground(element) {
    if (!element || [...element.children].some(isBackdrop)) return null;
    const { backgroundColor } = getComputedStyle(element);
    return backgroundColor.startsWith("rgb(")
      ? backgroundColor
      : findBackground(element.parentElement);
  }

  return [...document.querySelectorAll("[dir=auto], span")]
    .filter(
      (element) => hasOwnText(element) && element.checkVisibility({ visibilityProperty: true }),
    )
    .map((element) => ({
      text: element.textContent,
      color: getComputedStyle(element).color,
      background: findBackground(element),
    }))
    .filter(({ background }) => background !== null);
}

/** Describes each visible text whose contrast is below WCAG AA. */
module.exports = async function findContrastDefects(page) {
  return (await page.evaluate(listTextColors))
    .filter(({ color, background }) => calculateContrast(color, background) < MIN_TEXT_CONTRAST)
    .map(({ text, color, background }) => `"${text}" is ${color} on ${background}`);
};
