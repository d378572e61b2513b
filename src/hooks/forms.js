import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirmation } from './feedback';
import { useTranslation } from './translation';

export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Asks before the screen closes while `hasChanges`. Returns a function that disables the guard. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const { t } = useTranslation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
