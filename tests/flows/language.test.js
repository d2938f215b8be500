import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRadio, pressTab } from '../support/actions';
import { buildEntry, buildFood } from '../support/builders';
import { listPendingNotifications } from '../support/notifications';
import { advanceTime, configurePhone, flushUpdates, returnToApp } from '../support/phone';
import { renderApp } from '../support/renderApp';

const GERMAN_PHONE = { languageTag: 'de-DE', decimalSeparator: ',' };

/** Starts on a tab in English and ends on the list of languages. */
async function selectLanguage(nativeName) {
  await pressButton('Settings');
  await pressButton(/^Language, /);
  await pressRadio(nativeName);
}

/** Starts on a tab in English and ends on the same tab. */
async function switchToGerman() {
  await selectLanguage('Deutsch');
  await pressButton('Zurück');
  await pressButton('Zurück');
}

describe('the language of the phone', () => {
  test.each([
    ['de-AT', 'Heute'],
    ['ja-JP', '今日'],
    ['fi-FI', 'Today'],
  ])('%s titles Home "%s"', async (languageTag, title) => {
    await renderApp({ phone: { languageTag } });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('is read again on return to the app', async () => {
    await renderApp();
    configurePhone(GERMAN_PHONE);

    await returnToApp();

    expect(screen.getByRole('heading', { name: 'Heute' })).toBeOnTheScreen();
  });

  test('applies again once "System" is selected', async () => {
    await renderApp({ phone: GERMAN_PHONE, preferences: { language: 'en' } });

    await selectLanguage('System');

    expect(screen.getByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
  });
});

describe('a language selected in Settings', () => {
  test('is one of 16, beside "System"', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton('Language, System');

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(16);
  });

  test('applies at once to the text and the date on Home', async () => {
    await renderApp();

    await switchToGerman();

    expect(screen.getByText('von 144 g')).toBeOnTheScreen();
    expect(screen.getByText('Donnerstag, 21. Januar')).toBeOnTheScreen();
  });

  test('shows an entry as 25,5 g in German', async () => {
    await renderApp({ entries: [buildEntry({ proteinG: 25.5 })] });

    await switchToGerman();

    expect(screen.getByText('25,5 g')).toBeOnTheScreen();
  });

  test('survives a relaunch', async () => {
    const { relaunchApp } = await renderApp();
    await selectLanguage('Deutsch');

    await relaunchApp();

    expect(screen.getByRole('heading', { name: 'Heute' })).toBeOnTheScreen();
  });

  test('rewrites all 30 scheduled reminders', async () => {
    const { notifier } = await renderApp({ preferences: { reminderOn: true } });

    await selectLanguage('Deutsch');

    expect(listPendingNotifications(notifier)).toEqual(
      Array(30).fill(expect.stringMatching(/Noch 144\sg bis zu deinem Ziel$/)),
    );
  });

  test('renames a saved staple in My foods', async () => {
    await renderApp({ foods: [buildFood({ name: 'Egg', source: 'database', stapleKey: 'egg' })] });
    await pressTab('Log');

    await switchToGerman();

    expect(screen.getByText('Ei')).toBeOnTheScreen();
  });
});

describe('layout direction', () => {
  test('Arabic sets right-to-left', async () => {
    const { setLayoutDirection } = await renderApp();

    await selectLanguage('العربية');

    expect(setLayoutDirection).toHaveBeenLastCalledWith('rtl');
  });

  test('leaving Arabic sets left-to-right', async () => {
    const { setLayoutDirection } = await renderApp();
    await selectLanguage('العربية');

    await pressRadio('English');

    expect(setLayoutDirection).toHaveBeenLastCalledWith('ltr');
  });

  test('a change from English to German does not set it', async () => {
    const { setLayoutDirection } = await renderApp();
    setLayoutDirection.mockClear();

    await selectLanguage('Deutsch');

    expect(setLayoutDirection).not.toHaveBeenCalled();
  });
});

describe('search', () => {
  test.each([
    { language: 'de', button: 'Suche', field: 'Lebensmittel suchen', query: 'Ei', name: 'Ei' },
    { language: 'ru', button: 'Поиск', field: 'Найти продукт', query: 'яйцо', name: 'Яйцо' },
    { language: 'ja', button: '検索', field: '食品を検索', query: '卵', name: '卵' },
  ])('$query finds the egg in $language', async ({ language, button, field, query, name }) => {
    await renderApp({ preferences: { language } });
    await pressButton(button);

    await fillField(field, query);

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('an online product has its German name', async () => {
    await renderApp({ phone: GERMAN_PHONE });
    await pressButton('Suche');

    await fillField('Lebensmittel suchen', 'acme');
    await advanceTime(400);
    await flushUpdates();

    expect(screen.getByText('Proteinjoghurt')).toBeOnTheScreen();
  });
});

test('a phone with a 12-hour clock shows the reminder time as 8:00 PM', async () => {
  await renderApp({
    phone: { languageTag: 'en-US', uses24hourClock: false },
    preferences: { reminderOn: true },
  });

  await pressButton('Settings');

  expect(screen.getByText('8:00 PM')).toBeOnTheScreen();
});
