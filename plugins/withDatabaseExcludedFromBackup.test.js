const withDatabaseExcludedFromBackup = require('./withDatabaseExcludedFromBackup');

const APP_DELEGATE = `class AppDelegate: ExpoAppDelegate {
  public override func application(
    _ application: UIApplication,
    didFinishLaunchingWithOptions launchOptions: [UIApplication.LaunchOptionsKey: Any]? = nil
  ) -> Bool {
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }
}`;

async function runMod(contents) {
  const { mods } = withDatabaseExcludedFromBackup({});
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

test('excludes the SQLite directory inside the launch method', async () => {
  expect(await runMod(APP_DELEGATE)).toMatch(
    /-> Bool \{.*"SQLite".*isExcludedFromBackup = true.*return super/s,
  );
});

test('a second prebuild does not duplicate the code', async () => {
  const contents = await runMod(await runMod(APP_DELEGATE));

  expect(contents.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
});

test('fails when the launch method is missing', async () => {
  await expect(runMod('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
