import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array identity would recreate the native scanner output.
const BARCODE_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

/** Prompts once and returns 'asking', 'granted' or 'denied'. The library rechecks on foreground. */
function useRequestedPermission() {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  // Android keeps `canRequestPermission` true after the first refusal.
  const [isRequesting, setIsRequesting] = useState(canRequestPermission);

  useEffect(() => {
    if (isRequesting) {
      requestPermission().finally(() => setIsRequesting(false));
    }
  }, [isRequesting, requestPermission]);

  if (hasPermission) {
    return 'granted';
  }
  return isRequesting ? 'asking' : 'denied';
}

function getScannerState({ permission, device, hasFailed }) {
  if (permission !== 'granted') {
    return permission;
  }
  return device && !hasFailed ? 'ready' : 'unavailable';
}

function BarcodeCamera({ device, isActive, isTorchOn, onBarcodeScanned, onFailure }) {
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: handleBarcodes,
    // A decoding error concerns one frame, and the next frame is decoded regardless.
    onError: () => {},
  });
  // Android rejects any torch mode, 'off' included, without a torch or a running session.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleBarcodes(barcodes) {
    const barcode = barcodes.find(({ rawValue }) => rawValue);
    if (barcode && isActive) {
      onBarcodeScanned(barcode.rawValue);
    }
  }

  function handleError(error) {
    // CameraX cancels a torch request that a newer one supersedes; the session keeps running.
    if (!error.message.includes('OperationCanceledException')) {
      onFailure();
    }
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[scannerOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}

export default function CameraScanner({ isActive, isTorchOn, onBarcodeScanned, onStatusChange }) {
  const permission = useRequestedPermission();
  const device = useCameraDevice('back');
  const [hasFailed, setHasFailed] = useState(false);
  const state = getScannerState({ permission, device, hasFailed });
  const hasTorch = state === 'ready' && device.hasTorch;
  const reportStatus = useEffectEvent(onStatusChange);

  useEffect(() => {
    reportStatus({ state, hasTorch });
  }, [state, hasTorch]);

  useEffect(() => {
    // Another app may have released the camera, so each return to the foreground retries.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        setHasFailed(false);
      }
    });
    return () => subscription.remove();
  }, []);

  if (state !== 'ready') {
    return null;
  }
  return (
    <BarcodeCamera
      device={device}
      isActive={isActive}
      isTorchOn={isTorchOn}
      onBarcodeScanned={onBarcodeScanned}
      onFailure={() => setHasFailed(true)}
    />
  );
}
