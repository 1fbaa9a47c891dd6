const COVERED_SCREEN_RULE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * A phone keeps the layout of a covered screen, but React Navigation's web stack collapses it.
 * FlashList would then measure its rows as zero high, mount all of them, and lose its position.
 */
export default function preserveCoveredScreenLayout() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(COVERED_SCREEN_RULE);
  document.adoptedStyleSheets.push(styleSheet);
}
