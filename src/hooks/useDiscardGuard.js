import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

/** Pass the result to `<DiscardDialog>`. Once a form is saved, the screen closes without it. */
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
