import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { setLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
  I18nManager.isRTL = false;
  await AsyncStorage.clear();
});

test.each([
  ['rtl', true],
  ['ltr', false],
])('%s sets allowRTL and forceRTL to %s', async (direction, expected) => {
  await setLayoutDirection(direction);

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(expected);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(expected);
});

test('does not reload when the direction already applies', async () => {
  await setLayoutDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads when the direction differs', async () => {
  await setLayoutDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not repeat a reload that had no effect', async () => {
  await setLayoutDirection('rtl');

  await setLayoutDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('reloads again when the direction changes back', async () => {
  await setLayoutDirection('rtl');
  I18nManager.isRTL = true;

  await setLayoutDirection('ltr');

  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
