const withoutPushEntitlement = require('./withoutPushEntitlement');

test('removes only the push entitlement', async () => {
  const { mods } = withoutPushEntitlement({});

  const { modResults } = await mods.ios.entitlements({
    modRequest: {},
    modResults: { 'aps-environment': 'development', 'keychain-access-groups': ['group'] },
  });

  expect(modResults).toEqual({ 'keychain-access-groups': ['group'] });
});
