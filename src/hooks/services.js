import {
  MutationCache,
  MutationObserver,
  QueryCache,
  QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useNavigationContainerRef } from 'expo-router';
import { createContext, useCallback, useContext, useEffect } from 'react';
import { getErrorMessage } from '../i18n/errorMessages';
import { showToast } from '../store/toastSlice';
import { AppError } from '../utils/AppError';
import { useFocusCheck } from './navigation';

/** Holds the first parameter of every service: `{ platform, database, photoKey }`. */
export const ServiceContext = createContext(null);

export function useServiceContext() {
  return useContext(ServiceContext);
}

export function usePlatform() {
  return useServiceContext().platform;
}

export function createQueryClient({ platform, store }) {
  function showError(error, fallbackKey) {
    store.dispatch(showToast({ ...getErrorMessage(error, fallbackKey), isError: true }));
  }

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (error instanceof AppError) return;
        platform.logError(error);
        // Secondary queries, such as a reminder's, have no error state of their own.
        if (!query.meta?.hasFallback) showError(error, 'common.errors.readFailed');
      },
    }),
    mutationCache: new MutationCache({
      onSettled(_data, _error, _input, _onMutateResult, { meta }) {
        queryClient.invalidateQueries({ refetchType: meta.shouldRefetch ? 'active' : 'none' });
      },
      onError(error, _input, _onMutateResult, { meta }) {
        if (!(error instanceof AppError)) platform.logError(error);
        if (!meta.isErrorHandled?.(error)) showError(error, meta.fallbackErrorKey);
      },
    }),
  });
  return queryClient;
}

/**
 * Reads `service(context, input)` under the query key `[name, input]`. Every write invalidates it;
 * a covered screen refetches when it is focused again.
 */
export function useServiceQuery(name, service, input, { enabled = true, ...options } = {}) {
  const context = useServiceContext();
  const isFocused = useFocusCheck();
  return useQuery({
    queryKey: [name, input],
    queryFn: () => service(context, input),
    // A function, so that covering a screen does not re-render it.
    enabled: enabled && isFocused,
    ...options,
  });
}

/** Loads, after each navigation, what the focused screen could not load while it was covered. */
export function useRefetchOnNavigation() {
  const queryClient = useQueryClient();
  const navigationRef = useNavigationContainerRef();
  useEffect(() => {
    const filters = { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) };
    return navigationRef.addListener('state', () =>
      queryClient.refetchQueries(filters, { cancelRefetch: false }),
    );
  }, [queryClient, navigationRef]);
}

/**
 * Returns a function that runs `service(context, input)` and resolves to `{ isSuccess, data }` or
 * `{ isSuccess, error }`. A failure is shown as a toast unless `isErrorHandled(error)` says that the
 * caller shows it. With `shouldRefetch` off, visible queries are marked stale but not reloaded.
 */
export function useServiceMutation(
  service,
  { isErrorHandled, shouldRefetch = true, fallbackErrorKey = 'common.errors.actionFailed' } = {},
) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  return useCallback(
    (input) => {
      // Unlike useMutation, an observer without subscribers does not re-render its caller.
      const observer = new MutationObserver(queryClient, {
        mutationFn: async () => service(context, input),
        meta: { isErrorHandled, shouldRefetch, fallbackErrorKey },
      });
      return observer.mutate().then(
        (data) => ({ isSuccess: true, data }),
        (error) => ({ isSuccess: false, error }),
      );
    },
    [context, queryClient, service, isErrorHandled, shouldRefetch, fallbackErrorKey],
  );
}
