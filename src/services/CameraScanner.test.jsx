import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import CameraScanner from './CameraScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const requestPermission = jest.fn();
const onBarcodeScanned = jest.fn();
const onStatusChange = jest.fn();

function mockPermission(status) {
  useCameraPermission.mockReturnValue({
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission,
  });
}

function buildScanner(props) {
  return (
    <CameraScanner
      isActive
      isTorchOn={false}
      onBarcodeScanned={onBarcodeScanned}
      onStatusChange={onStatusChange}
      {...props}
    />
  );
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function getScannerOptions() {
  return useBarcodeScannerOutput.mock.lastCall[0];
}

function getStatus() {
  return onStatusChange.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission('authorized');
  requestPermission.mockResolvedValue(false);
  useCameraDevice.mockReturnValue({ hasTorch: true });
});

describe('permission', () => {
  test('reports asking while the prompt is open', async () => {
    mockPermission('not-determined');
    requestPermission.mockReturnValue(new Promise(() => {}));

    await renderAsync(buildScanner());

    expect(getStatus().state).toBe('asking');
  });

  test('reports denied after a refusal that leaves the status undetermined', async () => {
    mockPermission('not-determined');

    await renderAsync(buildScanner());

    expect(getStatus().state).toBe('denied');
  });

  test('prompts once per mount', async () => {
    mockPermission('not-determined');
    await renderAsync(buildScanner());

    await screen.rerenderAsync(buildScanner({ isActive: false }));

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('renders no camera when denied', async () => {
    mockPermission('denied');

    await renderAsync(buildScanner());

    expect(Camera).not.toHaveBeenCalled();
  });

  test('becomes ready once permission is granted in system settings', async () => {
    mockPermission('denied');
    await renderAsync(buildScanner());

    mockPermission('authorized');
    await screen.rerenderAsync(buildScanner());

    expect(getStatus()).toEqual({ state: 'ready', hasTorch: true });
  });
});

describe('availability', () => {
  test('reports unavailable without a back camera', async () => {
    useCameraDevice.mockReturnValue(undefined);

    await renderAsync(buildScanner());

    expect(getStatus()).toEqual({ state: 'unavailable', hasTorch: false });
  });

  test('reports unavailable after a session error', async () => {
    await renderAsync(buildScanner());

    act(() => getCameraProps().onError(new Error('Camera is disabled')));

    expect(getStatus().state).toBe('unavailable');
  });

  test('retries a failed camera on return to the foreground', async () => {
    await renderAsync(buildScanner());
    act(() => getCameraProps().onError(new Error('Camera is disabled')));
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    act(() => handleAppStateChange('active'));

    expect(getStatus().state).toBe('ready');
  });

  test('stays ready after a cancelled torch request', async () => {
    await renderAsync(buildScanner());

    act(() => getCameraProps().onError(new Error('CameraControl$OperationCanceledException')));

    expect(getStatus().state).toBe('ready');
  });
});

describe('scanning', () => {
  test('reports the first decoded barcode of a frame', async () => {
    await renderAsync(buildScanner());

    getScannerOptions().onBarcodeScanned([
      {},
      { rawValue: '3017620422003' },
      { rawValue: '96385074' },
    ]);

    expect(onBarcodeScanned.mock.calls).toEqual([['3017620422003']]);
  });

  test('ignores a frame without a barcode', async () => {
    await renderAsync(buildScanner());

    getScannerOptions().onBarcodeScanned([]);

    expect(onBarcodeScanned).not.toHaveBeenCalled();
  });

  test('ignores a frame that arrives while inactive', async () => {
    await renderAsync(buildScanner({ isActive: false }));

    getScannerOptions().onBarcodeScanned([{ rawValue: '3017620422003' }]);

    expect(onBarcodeScanned).not.toHaveBeenCalled();
  });

  test('keeps the identity of barcodeFormats across renders', async () => {
    await renderAsync(buildScanner());
    const { barcodeFormats } = getScannerOptions();

    await screen.rerenderAsync(buildScanner({ isTorchOn: true }));

    expect(getScannerOptions().barcodeFormats).toBe(barcodeFormats);
  });
});

describe('torch', () => {
  test('sets no mode before the session runs', async () => {
    await renderAsync(buildScanner({ isTorchOn: true }));

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  test('turns on once the session runs', async () => {
    await renderAsync(buildScanner({ isTorchOn: true }));

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe('on');
  });

  test('sets no mode on a device without a torch', async () => {
    useCameraDevice.mockReturnValue({ hasTorch: false });
    await renderAsync(buildScanner());

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBeUndefined();
  });
});
