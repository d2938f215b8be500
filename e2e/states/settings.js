const { downloadBackup, openSetting, pickBackupFile } = require('../support/actions');
const { MONTH } = require('../support/scenarios');

const openSettings = (app) => app.pressControl('settings.title');

function defineSetting(key) {
  return { parameters: MONTH, open: (app) => openSetting(app, key) };
}

module.exports = {
  settings: { isMain: true, parameters: MONTH, open: openSettings },
  'settings-premium-denied': {
    parameters: { ...MONTH, premium: 'yearly', notifications: 'denied' },
    open: openSettings,
  },
  'settings-daily-goal': defineSetting('settings.dailyGoal'),
  'settings-goal-and-weight': defineSetting('settings.goalAndWeight'),
  'settings-goal-change': {
    parameters: MONTH,
    async open(app) {
      await openSetting(app, 'settings.goalAndWeight');
      await app.fillField('profile.weight', '82');
      await app.pressControl('common.save');
    },
  },
  'settings-meal-split': defineSetting('settings.mealSplit'),
  'settings-language': defineSetting('settings.language'),
  'settings-appearance': defineSetting('settings.appearance'),
  'settings-delete-all': defineSetting('settings.deleteAll'),
  'restore-confirm': {
    parameters: MONTH,
    open: async (app) => pickBackupFile(app, await downloadBackup(app)),
  },
  'restore-rejected': { open: (app) => pickBackupFile(app, '{"format":"aminote-backup","ver') },
  sources: defineSetting('sources.title'),
  disclaimer: defineSetting('legal.disclaimer.title'),
  privacy: defineSetting('legal.privacy.title'),
  terms: defineSetting('legal.terms.title'),
};
