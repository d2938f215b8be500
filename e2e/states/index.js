const { launchApp } = require('../support/launchApp');
const { waitForStableDocument } = require('../support/stableDocument');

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

async function openScreenState(page, state, launchOptions) {
  const app = await launchApp(page, { ...state.parameters, ...launchOptions });
  await state.open(app);
  await waitForStableDocument(page);
  return app;
}

module.exports = { openScreenState, SCREEN_STATES };
