import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { fillField, pressButton, pressRadio, pressTab } from '../support/actions';
import { buildEntry, buildPreset } from '../support/builders';
import { buildPresets } from '../support/collections';
import { getHeading, listLabels, listStoredEntries } from '../support/inspection';
import { flushUpdates, returnToApp } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { failStatements } from '../support/testDatabase';

const THREE_PRESETS = buildPresets(['Shake', 'Tuna', 'Eggs']);
const FOUR_PRESETS = buildPresets(['Shake', 'Tuna', 'Eggs', 'Tofu']);
const FIVE_PRESETS = buildPresets(['Shake', 'Tuna', 'Eggs', 'Tofu', 'Quark']);

async function openLogTab(options) {
  const app = await renderApp(options);
  await pressTab('Log');
  return app;
}

async function fillNewPreset({ name, grams }) {
  await pressButton('Add preset');
  await fillField('Protein in grams', grams);
  await fillField('Name', name);
}

async function openPresetForm(name) {
  await pressButton('Edit');
  await pressButton(`Edit ${name}`);
}

async function deletePreset(name) {
  await openPresetForm(name);
  await pressButton('Delete');
  const dialog = within(screen.getByLabelText('Delete this preset?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Delete' }));
  await flushUpdates();
}

function listPresetNames() {
  return listLabels('button', /^Log /).map((label) => label.match(/^Log (.+), /)[1]);
}

describe('creating', () => {
  test('the Log tab explains presets while there are none', async () => {
    await openLogTab();

    expect(screen.getByText('No presets yet')).toBeOnTheScreen();
  });

  test('a new preset logs its name and grams to its usual meal', async () => {
    const { connection } = await openLogTab();
    await fillNewPreset({ name: ' Skyr ', grams: '16,5' });
    await pressRadio('Breakfast');
    await pressButton('Save');

    await pressButton('Log Skyr, 16.5 g');

    expect(await listStoredEntries(connection)).toMatchObject([
      { name: 'Skyr', proteinG: 16.5, meal: 'breakfast' },
    ]);
  });

  test('a new preset is listed last', async () => {
    await openLogTab({ presets: THREE_PRESETS });
    await fillNewPreset({ name: 'Skyr', grams: '16' });

    await pressButton('Save');

    expect(listPresetNames()).toEqual(['Shake', 'Tuna', 'Eggs', 'Skyr']);
  });

  test('the first preset can be created from Home', async () => {
    await renderApp();
    await pressButton('Save a usual food for one-tap logging');
    await fillField('Protein in grams', '16');
    await fillField('Name', 'Skyr');

    await pressButton('Save');

    expect(listPresetNames()).toEqual(['Skyr']);
  });

  test.each([
    ['a blank name', { name: '  ', grams: '16' }, 'Enter a name'],
    ['a long name', { name: 'a'.repeat(101), grams: '16' }, 'Use at most 100 characters'],
    ['0 g', { name: 'Skyr', grams: '0' }, 'Enter between 0.1 and 300 g'],
    ['301 g', { name: 'Skyr', grams: '301' }, 'Enter between 0.1 and 300 g'],
  ])('%s is rejected at its field', async (_title, fields, expectedMessage) => {
    await openLogTab();
    await fillNewPreset(fields);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a double tap on Save creates one preset', async () => {
    await openLogTab();
    await fillNewPreset({ name: 'Skyr', grams: '16' });
    const button = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(listPresetNames()).toEqual(['Skyr']);
  });

  test('a failed write shows an error and keeps the input', async () => {
    const { connection } = await openLogTab();
    await fillNewPreset({ name: 'Skyr', grams: '16' });
    failStatements(connection, /INTO presets/);

    await pressButton('Save');

    expect(screen.getByText('That couldn’t be saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skyr');
  });

  test('Close asks before it discards the input', async () => {
    await openLogTab();
    await fillNewPreset({ name: 'Skyr', grams: '16' });

    await pressButton('Close');

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing and deleting', () => {
  const shake = buildPreset({ name: 'Shake', proteinG: 30 });
  const shakeEntry = buildEntry({ name: 'Shake', proteinG: 30, presetId: shake.id });

  test('an edited preset keeps its position', async () => {
    await openLogTab({ presets: THREE_PRESETS });
    await openPresetForm('Tuna');
    await fillField('Protein in grams', '22');
    await fillField('Name', 'Sardines');

    await pressButton('Save');
    await pressButton('Done');

    expect(listLabels('button', /^Log /)).toEqual([
      'Log Shake, 30 g',
      'Log Sardines, 22 g',
      'Log Eggs, 30 g',
    ]);
  });

  test('an edit changes no entry', async () => {
    const { connection } = await openLogTab({ presets: [shake], entries: [shakeEntry] });
    await openPresetForm('Shake');
    await fillField('Protein in grams', '45');

    await pressButton('Save');

    expect(await listStoredEntries(connection)).toEqual([shakeEntry]);
  });

  test('a deleted preset leaves Home', async () => {
    await openLogTab({ presets: THREE_PRESETS });

    await deletePreset('Tuna');
    await pressTab('Home');

    expect(listPresetNames()).toEqual(['Shake', 'Eggs']);
  });

  test('a deletion changes no entry', async () => {
    const { connection } = await openLogTab({ presets: [shake], entries: [shakeEntry] });

    await deletePreset('Shake');

    expect(await listStoredEntries(connection)).toEqual([shakeEntry]);
  });

  test('a cancelled deletion keeps the preset', async () => {
    await openLogTab({ presets: [shake] });
    await openPresetForm('Shake');
    await pressButton('Delete');

    await pressButton('Cancel');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Edit Shake' })).toBeOnTheScreen();
  });

  test('a preset created after the last one was deleted can be logged in one tap', async () => {
    await openLogTab({ presets: [shake] });
    await deletePreset('Shake');

    await fillNewPreset({ name: 'Skyr', grams: '16' });
    await pressButton('Save');

    expect(listLabels('button', /^(Log|Edit) Skyr/)).toEqual(['Log Skyr, 16 g']);
  });
});

describe('reordering', () => {
  test.each([
    ['Move Eggs up', ['Shake', 'Eggs', 'Tuna']],
    ['Move Shake down', ['Tuna', 'Shake', 'Eggs']],
  ])('"%s" orders the chips on Home as %j', async (buttonName, expectedNames) => {
    await openLogTab({ presets: THREE_PRESETS });
    await pressButton('Edit');

    await pressButton(buttonName);
    await pressTab('Home');

    expect(listPresetNames()).toEqual(expectedNames);
  });

  test('the order persists after a relaunch', async () => {
    const { relaunchApp } = await openLogTab({ presets: THREE_PRESETS });
    await pressButton('Edit');
    await pressButton('Move Eggs up');
    await pressButton('Move Eggs up');

    await relaunchApp();

    expect(listPresetNames()).toEqual(['Eggs', 'Shake', 'Tuna']);
  });

  test('a preset cannot move past either end', async () => {
    await openLogTab({ presets: THREE_PRESETS });

    await pressButton('Edit');

    expect(screen.getByRole('button', { name: 'Move Shake up' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Move Eggs down' })).toBeDisabled();
  });
});

describe('free limit', () => {
  test('the fourth preset locks the add button', async () => {
    await openLogTab({ presets: THREE_PRESETS });
    await fillNewPreset({ name: 'Skyr', grams: '16' });

    await pressButton('Save');

    expect(listLabels('button', /^Add preset/)).toEqual(['Add preset with Premium']);
  });

  test('deleting one of four presets unlocks the add button', async () => {
    await openLogTab({ presets: FOUR_PRESETS });

    await deletePreset('Tofu');

    expect(listLabels('button', /^Add preset/)).toEqual(['Add preset']);
  });

  test('Save as preset opens the Paywall at the limit', async () => {
    await renderApp({ presets: FOUR_PRESETS, entries: [buildEntry({ name: 'Skyr' })] });
    await pressButton(/^Skyr, /);

    await pressButton('Save as preset');

    expect(getHeading('Aminote Premium')).toBeOnTheScreen();
  });

  test('Premium allows a fifth preset', async () => {
    await openLogTab({ presets: FOUR_PRESETS, ownedProduct: 'yearly' });
    await fillNewPreset({ name: 'Skyr', grams: '16' });

    await pressButton('Save');

    expect(listPresetNames()).toEqual(['Shake', 'Tuna', 'Eggs', 'Tofu', 'Skyr']);
  });

  test('a lapse while the form is open leads from Save to the Paywall', async () => {
    const { billing } = await openLogTab({ presets: FOUR_PRESETS, ownedProduct: 'yearly' });
    await fillNewPreset({ name: 'Skyr', grams: '16' });
    billing.mode = 'lapse';
    await returnToApp();

    await pressButton('Save');

    expect(getHeading('Aminote Premium')).toBeOnTheScreen();
  });
});

describe('five presets after a lapse', () => {
  beforeEach(async () => {
    const { billing } = await openLogTab({ presets: FIVE_PRESETS, ownedProduct: 'yearly' });
    billing.mode = 'lapse';
    await returnToApp();
  });

  test('all of them stay listed', () => {
    expect(listPresetNames()).toEqual(['Shake', 'Tuna', 'Eggs', 'Tofu', 'Quark']);
  });

  test('the fifth still logs', async () => {
    await pressButton('Log Quark, 30 g');

    expect(screen.getByText('Added to snack')).toBeOnTheScreen();
  });

  test('the fifth can still be edited', async () => {
    await openPresetForm('Quark');
    await fillField('Protein in grams', '22');

    await pressButton('Save');

    expect(screen.getByText('22 g · Snack')).toBeOnTheScreen();
  });

  test('deleting one leaves the add button locked', async () => {
    await deletePreset('Quark');

    expect(listLabels('button', /^Add preset/)).toEqual(['Add preset with Premium']);
  });
});
