const { openSetting } = require('../support/actions');

/**
 * Opens the Paywall with the store in mode `billing`, presses `actionKey` and awaits `expectedKey`.
 */
function definePaywall(billing, actionKey, expectedKey) {
  return {
    parameters: { scenario: 'firstDay', billing },
    async open(app) {
      await openSetting(app, 'premium.bannerTitle');
      if (actionKey) {
        await app.pressControl(actionKey);
      }
      await app.waitForText(expectedKey);
    },
  };
}

module.exports = {
  paywall: { isMain: true, ...definePaywall('grant', null, 'paywall.startTrial') },
  'paywall-loading': definePaywall('slow', null, 'paywall.subtitle'),
  'paywall-purchasing': definePaywall('slow', 'paywall.startTrial', 'paywall.subtitle'),
  'paywall-pending': definePaywall('pending', 'paywall.startTrial', 'storeOutcomes.pending'),
  'paywall-failed': definePaywall('refuse', 'paywall.startTrial', 'storeOutcomes.failed'),
  'paywall-unavailable': definePaywall('fail', null, 'paywall.unavailableTitle'),
  'paywall-nothing-to-restore': definePaywall(
    'grant',
    'paywall.restore',
    'storeOutcomes.nothingToRestore',
  ),
  'paywall-success': definePaywall('grant', 'paywall.startTrial', 'paywall.successTitle'),
};
