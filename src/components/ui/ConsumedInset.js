import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Zeroes the safe-area inset of `edge` for its children, because a neighbour covers that edge. */
export function ConsumedInset({ edge, children }) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={edge ? { ...insets, [edge]: 0 } : insets}>
      {children}
    </SafeAreaInsetsContext>
  );
}
