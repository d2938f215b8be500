import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getLinkingURL, parse } from 'expo-linking';
import { Platform } from 'react-native';
import App from '../src/App';
import PremiumBanner from '../src/components/PremiumBanner';
import { createFoodClient } from '../src/services/openFoodFacts/client';
import { installBrowserAppearance } from './browserAppearance';
import { browserFileService } from './browserFileService';
import { setBrowserLayoutDirection } from './browserLayoutDirection';
import { setBrowserTextScale } from './browserTextScale';
import { openDevDatabase } from './devDatabase';
import FakeBilling from './FakeBilling';
import FakeCrashReporter from './FakeCrashReporter';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakeNotifier from './FakeNotifier';
import { createFakeOpenFoodFacts } from './fakeOpenFoodFacts';
import { createFakeScanner } from './FakeScanner';
import { SAMPLE_BARCODES } from './sampleProducts';

const AD_SLOTS = {
  empty: () => null,
  banner: PremiumBanner,
  crash: () => {
    throw new Error('Injected render fault: ads=crash');
  },
};

// docs/development.md lists the launch parameters.
const launchUrl = getLinkingURL();
const parameters = launchUrl ? parse(launchUrl).queryParams : {};
const isBrowser = Platform.OS === 'web';

function createPlatformServices() {
  if (isBrowser) {
    return {
      DateTimePicker: FakeDateTimePicker,
      fileService: browserFileService,
      setLayoutDirection: setBrowserLayoutDirection,
    };
  }
  // Required on demand: their native modules do not load in a browser.
  return {
    DateTimePicker: require('../src/services/DateTimePicker').default,
    fileService: require('../src/services/fileService').fileService,
    setLayoutDirection: require('../src/services/layoutDirection').setLayoutDirection,
  };
}

const services = {
  ...createPlatformServices(),
  openDatabase: () =>
    openDevDatabase({ scenario: parameters.scenario, fault: parameters.database }),
  foodClient: createFoodClient({
    version: Constants.expoConfig.version,
    adapter: createFakeOpenFoodFacts({ network: parameters.network, latencyMs: 250 }).adapter,
  }),
  notifier: new FakeNotifier({ permission: parameters.notifications ?? 'granted' }),
  billing: new FakeBilling({ mode: parameters.billing }),
  AdSlot: AD_SLOTS[parameters.ads ?? 'empty'],
  Scanner: createFakeScanner({ state: parameters.camera, samples: SAMPLE_BARCODES }),
  crashReporter: new FakeCrashReporter(),
};

if (parameters.premium) {
  services.billing.grantProduct(parameters.premium);
}
if (isBrowser) {
  installBrowserAppearance();
}
if (isBrowser && parameters.textScale) {
  setBrowserTextScale(Number(parameters.textScale));
}

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
