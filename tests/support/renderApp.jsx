import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import FakeBilling from '../../dev/FakeBilling';
import FakeCrashReporter from '../../dev/FakeCrashReporter';
import FakeDateTimePicker from '../../dev/FakeDateTimePicker';
import FakeFileService from '../../dev/FakeFileService';
import FakeNotifier from '../../dev/FakeNotifier';
import { createFakeOpenFoodFacts } from '../../dev/fakeOpenFoodFacts';
import { createFakeScanner } from '../../dev/FakeScanner';
import { SAMPLE_BARCODES } from '../../dev/sampleProducts';
import App from '../../src/App';
import { createFoodClient } from '../../src/services/openFoodFacts/client';
import { TODAY } from './builders';
import { configurePhone, flushUpdates } from './phone';
import { openSqliteConnection } from './sqliteConnection';
import { openSeededConnection } from './testDatabase';

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/**
 * Launches the whole app on real SQLite and a fake clock set to the local time `now`. Unless
 * `isFreshInstall`, the database holds `buildUserData` of the remaining options. `ownedProduct` is
 * already bought, `phone` goes to `configurePhone`, and `services` replaces stand-ins.
 */
export async function renderApp({
  now = `${TODAY}T18:42`,
  isFreshInstall = false,
  ownedProduct,
  phone,
  services: serviceOverrides,
  ...userDataFields
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  configurePhone(phone);
  const connection = isFreshInstall
    ? openSqliteConnection()
    : await openSeededConnection(userDataFields);
  const foodServer = createFakeOpenFoodFacts({});
  const services = {
    openDatabase: async () => connection,
    foodClient: createFoodClient({ version: '1.0.0', adapter: foodServer.adapter }),
    notifier: new FakeNotifier({ permission: isFreshInstall ? 'undetermined' : 'granted' }),
    billing: new FakeBilling(),
    AdSlot: () => null,
    Scanner: createFakeScanner({ samples: SAMPLE_BARCODES }),
    DateTimePicker: FakeDateTimePicker,
    fileService: new FakeFileService(),
    setLayoutDirection: jest.fn(async () => {}),
    crashReporter: new FakeCrashReporter(),
    ...serviceOverrides,
  };
  if (ownedProduct) {
    await services.billing.grantProduct(ownedProduct);
  }

  async function launchApp() {
    render(<App services={services} />);
    await flushUpdates();
  }

  /** Closes the app and launches it again on the same data, at the local time `time` if given. */
  async function relaunchApp(time) {
    screen.unmount();
    if (time) {
      jest.setSystemTime(new Date(time));
    }
    await launchApp();
  }

  await launchApp();
  return { ...services, connection, foodServer, relaunchApp };
}
