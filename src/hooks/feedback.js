import { createContext, useCallback, useContext } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../store/toastSlice';
import { useTranslation } from './translation';

export const DialogContext = createContext(null);

/**
 * Returns `showDialog({ title, message, icon, accent, actions })`. An action is
 * `{ label, value, variant }`; the promise resolves to the chosen value, or null when dismissed.
 */
export function useDialog() {
  return useContext(DialogContext);
}

/** Returns a function that asks a yes-or-no question and resolves to a boolean. */
export function useConfirmation() {
  const showDialog = useDialog();
  const { t } = useTranslation();
  return async ({ confirmLabel, cancelLabel, isDestructive, ...dialog }) => {
    const answer = await showDialog({
      icon: isDestructive ? 'warning' : 'help',
      accent: isDestructive ? 'red' : 'blue',
      ...dialog,
      actions: [
        { label: confirmLabel, value: true, variant: isDestructive ? 'destructive' : 'primary' },
        { label: cancelLabel ?? t('common.actions.cancel'), value: false },
      ],
    });
    return answer === true;
  };
}

/** Like useConfirmation, for a `{ title, message }` whose confirming button is Delete. */
export function useDeletionConfirmation() {
  const confirm = useConfirmation();
  const { t } = useTranslation();
  return (dialog) =>
    confirm({ ...dialog, confirmLabel: t('common.actions.delete'), isDestructive: true });
}

/** Returns `showSuccess(key, params)`, which shows a translated toast. */
export function useSuccessToast() {
  const dispatch = useDispatch();
  return useCallback((key, params) => dispatch(showToast({ key, params })), [dispatch]);
}
