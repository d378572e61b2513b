import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { FormProvider } from 'react-hook-form';
import { useExclusiveAction } from '../../../hooks/exclusiveAction';
import { useSchemaForm } from '../../../hooks/forms';
import { isDuplicateLabel, useSaveLabel } from '../../../hooks/labels';
import { useTranslation } from '../../../hooks/translation';
import { getDefaultGroupColour } from '../../../services/members/labels';
import { categorySchema, groupSchema } from '../../../services/schemas/labels';
import { ColourField } from '../../form/ColourField';
import { TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';

function LabelForm({ kind, label, labelCount, onSaved }) {
  const { t } = useTranslation();
  const saveLabel = useSaveLabel();
  const isGroup = kind === 'group';
  const form = useSchemaForm(isGroup ? groupSchema : categorySchema, {
    name: label?.name ?? '',
    colour: label?.colour ?? getDefaultGroupColour(labelCount),
  });

  const [submitForm] = useExclusiveAction(
    form.handleSubmit(async (values) => {
      const { isSuccess, data, error } = await saveLabel({ ...values, kind, id: label?.id });
      if (isSuccess) onSaved(data);
      if (isDuplicateLabel(error)) form.setError('name', { message: error.code });
    }),
  );

  return (
    <FormProvider {...form}>
      <TextField
        name="name"
        label={t('members.labels.name')}
        placeholder={t(`members.labels.${kind}.example`)}
        isRequired
        component={BottomSheetTextInput}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {isGroup && <ColourField name="colour" label={t('classes.fields.colour')} />}
      <Button
        label={t(label ? 'common.actions.save' : 'members.labels.create')}
        onPress={submitForm}
      />
    </FormProvider>
  );
}

/**
 * Edits the category or group `label`, or creates one beside the `labelCount` that exist.
 * `onSaved` receives its id. `children` go under the form.
 */
export function LabelSheet({ kind, label, labelCount, onSaved, onClose, children }) {
  const { t } = useTranslation();

  function finishEditing(labelId) {
    onClose();
    onSaved?.(labelId);
  }

  return (
    <Sheet title={t(`members.labels.${kind}.${label ? 'edit' : 'new'}`)} onClose={onClose}>
      <LabelForm kind={kind} label={label} labelCount={labelCount} onSaved={finishEditing} />
      {children}
    </Sheet>
  );
}
