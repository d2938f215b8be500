import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useIsForeground } from '../../hooks/useAppState';
import { getScanPaywallParams, useScansLeft } from '../../hooks/useScans';
import BarcodeEntryPanel from './components/BarcodeEntryPanel';
import CameraNotice from './components/CameraNotice';
import LookupPanel from './components/LookupPanel';
import Viewfinder from './components/Viewfinder';
import { useFoodNavigation } from './useFoodNavigation';

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { Scanner } = useServices();
  const { flowParams, switchToSearch } = useFoodNavigation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [camera, setCamera] = useState({ state: 'ready', hasTorch: false });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [barcode, setBarcode] = useState(null);
  const isCameraReady = camera.state === 'ready';
  const hasPanel = isTyping || barcode !== null;
  const alternatives = [
    { label: t('scan.typeCode'), icon: 'keypad-outline', onPress: () => setIsTyping(true) },
    { label: t('search.title'), icon: 'search', onPress: switchToSearch },
  ];
  // Premium can lapse while the camera is open. The lookup that uses the last scan still completes.
  const isLocked = useScansLeft() === 0 && barcode === null;

  useEffect(() => {
    if (isLocked) {
      navigation.replace('Paywall', getScanPaywallParams(flowParams));
    }
  }, [isLocked, navigation, flowParams]);

  function handleBarcodeScanned(code) {
    // The camera reports a barcode on every frame; the first one holds until the user scans again.
    if (!isTyping) {
      setBarcode((currentCode) => currentCode ?? code);
    }
  }

  function handleBarcodeTyped(code) {
    setIsTyping(false);
    setBarcode(code);
  }

  return (
    <ThemeProvider forcedScheme={isCameraReady ? 'dark' : undefined}>
      <Screen
        backdrop={
          <Scanner
            isActive={isFocused && isForeground}
            isTorchOn={isTorchOn}
            onBarcodeScanned={handleBarcodeScanned}
            onStatusChange={setCamera}
          />
        }
      >
        <ScreenHeader isModal title={t('scan.title')}>
          {isCameraReady && camera.hasTorch && (
            <IconButton
              role="switch"
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color={isTorchOn ? 'warning' : 'text'}
              label={t('scan.torch')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </ScreenHeader>
        {isCameraReady && <Viewfinder alternatives={alternatives} isCovered={hasPanel} />}
        {!isCameraReady && !hasPanel && (
          <CameraNotice state={camera.state} alternatives={alternatives} />
        )}
        {isTyping && (
          <BarcodeEntryPanel onSubmit={handleBarcodeTyped} onClose={() => setIsTyping(false)} />
        )}
        {barcode && <LookupPanel barcode={barcode} onScanAgain={() => setBarcode(null)} />}
      </Screen>
    </ThemeProvider>
  );
}
