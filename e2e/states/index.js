const { launchApp } = require('../support/launchApp');

/**
 * Every screen state, by name: its launch `parameters` and how to `open` it. `isMain` marks those
 * that are checked in every language.
 */
const SCREEN_STATES = Object.entries({
  ...require('./onboarding'),
  ...require('./logging'),
  ...require('./foods'),
  ...require('./history'),
  ...require('./paywall'),
  ...require('./settings'),
}).map(([name, state]) => ({ name, ...state }));

const QUIET_PERIOD_MS = 300;

async function openScreenState(page, state, launchOptions) {
  const app = await launchApp(page, { ...state.parameters, ...launchOptions });
  await state.open(app);
  await waitForStableDocument(page);
  return app;
}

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

module.exports = { openScreenState, SCREEN_STATES };
