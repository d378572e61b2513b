import { useState } from 'react';
import { useDialog } from '../../hooks/feedback';
import { useCreatePreset, useSourcePreset, useUpdatePreset } from '../../hooks/reportPresets';
import { useTranslation } from '../../hooks/translation';
import { Button } from '../ui/Button';
import { PresetNameSheet } from './PresetNameSheet';

/** Saves the draft as a new preset or, if the leader chooses, over the one it started from. */
export function SavePresetButton() {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const sourcePreset = useSourcePreset();
  const createPreset = useCreatePreset();
  const updatePreset = useUpdatePreset();
  const [isNaming, setIsNaming] = useState(false);

  function askSaveMode({ name }) {
    return showDialog({
      icon: 'bookmark',
      accent: 'sky',
      title: t('stats.presets.updateTitle', { name }),
      message: t('stats.presets.updateMessage'),
      actions: [
        { label: t('stats.presets.update'), value: 'update', variant: 'primary' },
        { label: t('stats.presets.saveAsNew'), value: 'create' },
        { label: t('common.actions.cancel'), value: null },
      ],
    });
  }

  async function saveDraft() {
    const mode = sourcePreset ? await askSaveMode(sourcePreset) : 'create';
    if (mode === 'create') setIsNaming(true);
    if (mode === 'update') await updatePreset();
  }

  return (
    <>
      <Button variant="secondary" label={t('stats.presets.save')} onPress={saveDraft} />
      {isNaming && (
        <PresetNameSheet
          title={t('stats.presets.saveTitle')}
          onSave={createPreset}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
