import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { joinList } from '../i18n/format';

const NOTICE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 7000;

let isCurrentToastScreenBound = false;

/**
 * With `isScreenBound`, the toast hides when another screen opens, whose buttons it could cover.
 */
export function showToast({ title, detail, onUndo, isError = false, isScreenBound = true }) {
  isCurrentToastScreenBound = isScreenBound;
  Toast.show({
    text1: title,
    text2: detail,
    visibilityTime: onUndo ? UNDO_DURATION_MS : NOTICE_DURATION_MS,
    props: { onUndo, isError },
  });
  AccessibilityInfo.announceForAccessibility(joinList(title, detail));
}

export function hideScreenToast() {
  if (isCurrentToastScreenBound) {
    hideToast();
  }
}

export function hideToast() {
  Toast.hide();
}
