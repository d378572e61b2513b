import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useExclusiveAction } from '../../hooks/exclusiveAction';
import { useDiscardGuard } from '../../hooks/forms';
import { useCloseScreen } from '../../hooks/navigation';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';

/**
 * A screen around `form`, from useSchemaForm. Save validates and calls `onSave(values)`, which
 * resolves to a mutation result, or to nothing if the leader backed out. On success it calls
 * `onSaved(data)`, which must leave the screen and by default closes it. `secondaryAction` is
 * `{ label, onSaved }`: a second save button that stays on the screen.
 */
export function FormScreen({
  form,
  onSave,
  onSaved,
  saveLabel,
  secondaryAction,
  children,
  ...headerProps
}) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty);
  const [isLeaving, setIsLeaving] = useState(false);

  const [submitForm] = useExclusiveAction(async (onSuccess) => {
    if (isLeaving) return;
    let result;
    await form.handleSubmit(async (values) => {
      result = await onSave(values);
    })();
    if (result?.isSuccess) await onSuccess(result.data);
  });

  function leaveScreen(data) {
    setIsLeaving(true);
    disableGuard();
    return onSaved ? onSaved(data) : closeScreen();
  }

  const footer = (
    <Columns>
      {secondaryAction && (
        <Button
          variant="secondary"
          label={secondaryAction.label}
          onPress={() => submitForm(secondaryAction.onSaved)}
        />
      )}
      <Button
        label={saveLabel ?? t('common.actions.save')}
        onPress={() => submitForm(leaveScreen)}
      />
    </Columns>
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header isModal {...headerProps} />}
        footer={footer}
        maxWidth={MAX_WIDTHS.form}
      >
        {children}
      </Screen>
    </FormProvider>
  );
}
