const UNSELECTED_TAB = '[style*="z-index: -1"] > [aria-hidden="true"]';
const COVERED_STACK_SCREEN = '[aria-hidden="true"][style*="display: none"]';

/**
 * Hides covered screens but keeps their layout, as a phone does. Under the router's `display: none`,
 * FlashList measures every row as 0 points high and so mounts them all.
 */
export function preserveCoveredScreenLayout() {
  const style = document.createElement('style');
  style.textContent = `${UNSELECTED_TAB}, ${COVERED_STACK_SCREEN} {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
