/** Runs in the page. Returns each rendered text that is clipped or overflows an ancestor. */
function listOverflowingTexts() {
  const TOLERANCE_PX = 1;

  function isOverflowing(element) {
    const bounds = element.getBoundingClientRect();
    if (element.scrollWidth > element.clientWidth + TOLERANCE_PX) {
      return true;
    }
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).overflowX === 'auto') {
        return false;
      }
      const { left, right, width } = ancestor.getBoundingClientRect();
      if (width > 0 && (bounds.left < left - TOLERANCE_PX || bounds.right > right + TOLERANCE_PX)) {
        return true;
      }
    }
    return false;
  }

  // React Native Web gives each Text element dir="auto".
  return [...document.querySelectorAll('[dir="auto"]:not(input)')]
    .filter((element) => element.checkVisibility() && isOverflowing(element))
    .map((element) => element.textContent);
}

module.exports = { listOverflowingTexts };
