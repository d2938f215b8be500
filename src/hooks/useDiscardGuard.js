import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

/** Pass the result to `<DiscardDialog>`. Once a form is saved, it lets the screen close unasked. */
export function useDiscardGuard() {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  function releaseGuard() {
    isReleasedRef.current = true;
  }

  return {
    isReleased: () => isReleasedRef.current,
    releaseGuard,
    closeScreen() {
      releaseGuard();
      navigation.goBack();
    },
  };
}
