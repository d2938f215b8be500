/** Reads what the app shows, speaks and stores. */
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

/** Returns the accessibility labels of the elements with `role` and `name`, in screen order. */
export function listLabels(role, name) {
  return screen
    .queryAllByRole(role, { name })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function listMealTargets() {
  const pattern = /^(?:Breakfast|Lunch|Snack|Dinner), \d+ of (\d+) g/;
  return listLabels('button', pattern).map((label) => Number(label.match(pattern)[1]));
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getLastAnnouncement() {
  return AccessibilityInfo.announceForAccessibility.mock.lastCall?.[0];
}

/** Returns the rows of the entries table, in insertion order. */
export function listStoredEntries(connection) {
  return connection.getAllAsync('SELECT * FROM entries ORDER BY rowid');
}

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
});
