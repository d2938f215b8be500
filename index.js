import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './src/App';
import PremiumBanner from './src/components/PremiumBanner';
import { unavailableBilling } from './src/services/billing';
import CameraScanner from './src/services/CameraScanner';
import { createCrashReporter } from './src/services/crashReporter';
import DateTimePicker from './src/services/DateTimePicker';
import { fileService } from './src/services/fileService';
import { setLayoutDirection } from './src/services/layoutDirection';
import { createNotifier } from './src/services/notifier';
import { openDatabase } from './src/services/openDatabase';
import { createFoodClient } from './src/services/openFoodFacts/client';

const { slug, version, extra } = Constants.expoConfig;

const services = {
  crashReporter: createCrashReporter({ dsn: extra.sentryDsn, release: `${slug}@${version}` }),
  openDatabase,
  foodClient: createFoodClient({ version, contactAddress: extra.contactAddress }),
  notifier: createNotifier(),
  billing: unavailableBilling,
  AdSlot: PremiumBanner,
  Scanner: CameraScanner,
  DateTimePicker,
  fileService,
  setLayoutDirection,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
