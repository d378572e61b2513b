import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { FormProvider } from 'react-hook-form';
import { useExclusiveAction } from '../../hooks/exclusiveAction';
import { useSchemaForm } from '../../hooks/forms';
import { isPresetNameTaken } from '../../hooks/reportPresets';
import { useTranslation } from '../../hooks/translation';
import { presetNameSchema } from '../../services/schemas/report';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

function PresetNameForm({ initialName = '', onSave, onSaved }) {
  const { t } = useTranslation();
  const form = useSchemaForm(presetNameSchema, { name: initialName });

  async function saveName({ name }) {
    const { isSuccess, error } = await onSave(name);
    if (isSuccess) onSaved();
    if (isPresetNameTaken(error)) form.setError('name', { message: error.code });
  }
  const [submitForm] = useExclusiveAction(() => form.handleSubmit(saveName)());

  return (
    <FormProvider {...form}>
      <TextField
        name="name"
        label={t('stats.presets.name')}
        placeholder={t('stats.presets.namePlaceholder')}
        component={BottomSheetTextInput}
        isRequired
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.actions.save')} onPress={submitForm} />
    </FormProvider>
  );
}

/** Asks for a preset's name. `onSave(name)` resolves to a mutation result. */
export function PresetNameSheet({ title, initialName, onSave, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <PresetNameForm initialName={initialName} onSave={onSave} onSaved={onClose} />
    </Sheet>
  );
}
