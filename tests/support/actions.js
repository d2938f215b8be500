/** Each function is one user action: a tap, a typed value or a swipe. */
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { flushUpdates } from './phone';

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name) => pressControl('button', name);
export const pressLink = (name) => pressControl('link', name);
export const pressRadio = (name) => pressControl('radio', name);
export const pressSwitch = (name) => pressControl('switch', name);
export const pressTab = (name) => pressControl('tab', name);

/** Replaces the text of the field labelled `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function swipeEntry(name) {
  fireEvent(await screen.findByRole('button', { name: new RegExp(`^${name}, `) }), 'swipeableOpen');
  await flushUpdates();
}
