import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useMemberQuota } from '../../hooks/members';
import { useStoreActions } from '../../hooks/subscription';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Header } from '../ui/Header';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { PaywallOffer } from './PaywallOffer';
import { SubscribedState } from './SubscribedState';

const SUBSCRIBED_OUTCOMES = ['active', 'restored'];

/** `memberName` is the first name in the member form that the Paywall covers, if there is one. */
export function PaywallScreen({ memberName }) {
  const quotaQuery = useMemberQuota();
  const actions = useStoreActions();

  useEffect(() => {
    // A field of the form underneath can still have the focus.
    Keyboard.dismiss();
  }, []);

  function renderContent(quota) {
    if (SUBSCRIBED_OUTCOMES.includes(actions.outcome)) {
      return <SubscribedState reason={actions.outcome} memberName={memberName} />;
    }
    if (quota.isSubscribed) return <SubscribedState reason="existing" memberName={memberName} />;
    return <PaywallOffer quota={quota} memberName={memberName} actions={actions} />;
  }

  return (
    <Screen isScrollable={false}>
      <View style={styles.header}>
        <Header isModal />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <QueryState query={quotaQuery}>{renderContent}</QueryState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
});
