import { router } from 'expo-router';
import { NavigationContext } from 'expo-router/react-navigation';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import { BackHandler, Platform } from 'react-native';

/** Set inside the detail pane of a SplitView, to `{ onClose, isBesideList }`. */
export const DetailPaneContext = createContext(null);

/** Returns a function that tells whether the caller's screen is focused. True outside a screen. */
export function useFocusCheck() {
  const navigation = useContext(NavigationContext);
  return () => navigation?.isFocused() ?? true;
}

/** Like useFocusCheck, but returns the value and re-renders the caller when it changes. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const isFocused = useFocusCheck();
  const subscribe = useCallback(
    (onChange) => {
      const unsubscribers = ['focus', 'blur'].map((type) =>
        navigation?.addListener(type, onChange),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, isFocused);
}

function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns a function that closes the current screen, or the detail pane that holds it. */
export function useCloseScreen() {
  return useContext(DetailPaneContext)?.onClose ?? navigateBack;
}

/** Returns a function that leaves a roll for Today. A roll in a pane is already beside Today. */
export function useReturnToToday() {
  return useContext(DetailPaneContext)?.onClose ?? (() => router.dismissTo('/'));
}

/** Runs `onBack` in place of Android's back action while `isEnabled`. */
export function useHardwareBack(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(() => onBack());
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
