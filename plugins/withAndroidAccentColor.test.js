const withAndroidAccentColor = require('./withAndroidAccentColor');

async function runMod(modName) {
  const config = withAndroidAccentColor(
    { _internal: { projectRoot: __dirname } },
    { light: '#2563eb', dark: '#93c5fd' },
  );
  const { modResults } = await config.mods.android[modName]({
    modRequest: {},
    modResults: { resources: {} },
  });
  return modResults.resources;
}

test.each([
  ['colors', '#2563eb'],
  ['colorsNight', '#93c5fd'],
])('%s defines colorAccent as %s', async (modName, expected) => {
  const { color } = await runMod(modName);

  expect(color).toEqual([{ $: { name: 'colorAccent' }, _: expected }]);
});

test('the app theme uses colorAccent', async () => {
  const { style } = await runMod('styles');

  expect(style).toMatchObject([
    { $: { name: 'AppTheme' }, item: [{ $: { name: 'colorAccent' }, _: '@color/colorAccent' }] },
  ]);
});
