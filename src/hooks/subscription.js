import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { MANAGEMENT_URL_BY_STORE } from '../config/subscription';
import { isEntitlementCheckDue } from '../services/subscription/entitlement';
import {
  checkEntitlement,
  getOffer,
  purchaseSubscription,
  restorePurchases,
  STORE_UNREACHABLE_ERROR,
} from '../services/subscription/subscription';
import { useAppStateListener } from './appState';
import { useExclusiveAction } from './exclusiveAction';
import { usePlatform, useServiceMutation, useServiceQuery } from './services';
import { useSettings } from './settings';
import { useTranslation } from './translation';

const STORE = Platform.OS === 'android' ? 'googlePlay' : 'appStore';

// The leader did not ask for a background check, so none of its failures is shown.
const CHECK_OPTIONS = { isErrorHandled: () => true, shouldRefetch: false };
const ENTITLEMENT_QUERY_NAMES = ['settings', 'memberQuota', 'importBaseline'];

const isStoreUnreachable = (error) => error.code === STORE_UNREACHABLE_ERROR;

function openManagementPage({ platform }) {
  return platform.linking.openUrl(MANAGEMENT_URL_BY_STORE[STORE]);
}

/** Checks the store at launch, and on return to the foreground when a check is due. */
export function useEntitlementCheck() {
  const { clock } = usePlatform();
  const { data: settings } = useSettings();
  const queryClient = useQueryClient();
  const runCheckEntitlement = useServiceMutation(checkEntitlement, CHECK_OPTIONS);

  // Reloading every query would make each launch read Today twice.
  const runCheck = useCallback(async () => {
    await runCheckEntitlement();
    await queryClient.invalidateQueries({
      predicate: ({ queryKey: [name] }) => ENTITLEMENT_QUERY_NAMES.includes(name),
    });
  }, [runCheckEntitlement, queryClient]);

  useEffect(() => {
    runCheck();
  }, [runCheck]);

  useAppStateListener((appState) => {
    if (appState === 'active' && isEntitlementCheckDue(settings, clock.getNow())) runCheck();
  });
}

export function useOffer() {
  return useServiceQuery('offer', getOffer);
}

/**
 * Runs one purchase or restore at a time. `outcome` is the last one's result, "unreachable" when
 * the store did not answer, and null before the first and while one is running.
 */
export function useStoreActions() {
  const options = { isErrorHandled: isStoreUnreachable };
  const runPurchase = useServiceMutation(purchaseSubscription, options);
  const runRestore = useServiceMutation(restorePurchases, options);
  const [outcome, setOutcome] = useState(null);
  const clearOutcome = useCallback(() => setOutcome(null), []);

  // Another screen may have changed the subscription since this outcome.
  useFocusEffect(clearOutcome);

  const [runAction, isBusy] = useExclusiveAction(async (runMutation) => {
    clearOutcome();
    const result = await runMutation();
    if (result.isSuccess) setOutcome(result.data);
    else if (isStoreUnreachable(result.error)) setOutcome('unreachable');
  });

  return {
    outcome,
    isBusy,
    clearOutcome,
    startPurchase: () => runAction(runPurchase),
    startRestore: () => runAction(runRestore),
  };
}

/** Returns a function that opens the store's page for cancelling or changing the subscription. */
export function useManageSubscription() {
  return useServiceMutation(openManagementPage, {
    fallbackErrorKey: 'subscription.errors.managementUnavailable',
  });
}

/** Returns the translated name of this device's store. */
export function useStoreName() {
  return useTranslation().t(`subscription.stores.${STORE}`);
}
