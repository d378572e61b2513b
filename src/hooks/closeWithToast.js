import { useSuccessToast } from './feedback';
import { useCloseScreen } from './navigation';

/** Returns a function that shows the success toast `key` and closes the screen. */
export function useCloseWithToast(key, params) {
  const showSuccess = useSuccessToast();
  const closeScreen = useCloseScreen();
  return () => {
    showSuccess(key, params);
    closeScreen();
  };
}
