const QUIET_PERIOD_MS = 300;

/** Resolves once reads and animations have stopped changing the document. */
function waitForStableDocument(page) {
  return page.evaluate(
    (quietPeriodMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
      }),
    QUIET_PERIOD_MS,
  );
}

module.exports = { waitForStableDocument };
