import {
  createPreset,
  deletePreset,
  listPresets,
  PRESET_NAME_ERROR,
  renamePreset,
  updatePreset,
} from '../services/statistics/reportPresets';
import { useDeletionConfirmation, useSuccessToast } from './feedback';
import { useReportActions, useReportDraft } from './reportDraft';
import { useServiceMutation, useServiceQuery } from './services';
import { useTranslation } from './translation';

export const isPresetNameTaken = (error) => error?.code === PRESET_NAME_ERROR;

export function usePresets() {
  return useServiceQuery('reportPresets', listPresets);
}

/** Returns the preset that the draft started from, if it still exists. */
export function useSourcePreset() {
  const { presetId } = useReportDraft();
  return usePresets().data?.find((preset) => preset.id === presetId);
}

function usePresetMutation(service, successKey) {
  const showSuccess = useSuccessToast();
  const runService = useServiceMutation(service, { isErrorHandled: isPresetNameTaken });
  return async (input) => {
    const result = await runService(input);
    if (result.isSuccess) showSuccess(successKey);
    return result;
  };
}

/** Returns a function that saves the draft as a new preset called `name`. */
export function useCreatePreset() {
  const report = useReportDraft();
  const { applyPreset } = useReportActions();
  const runCreatePreset = usePresetMutation(createPreset, 'stats.presets.saved');
  return async (name) => {
    const result = await runCreatePreset({ name, report });
    if (result.isSuccess) applyPreset({ ...report, id: result.data });
    return result;
  };
}

/** Returns a function that saves the draft over the preset it started from. */
export function useUpdatePreset() {
  const report = useReportDraft();
  const runUpdatePreset = usePresetMutation(updatePreset, 'stats.presets.saved');
  return () => runUpdatePreset({ presetId: report.presetId, report });
}

export function useRenamePreset() {
  return usePresetMutation(renamePreset, 'stats.presets.renamed');
}

/** Returns a function that asks for confirmation, then deletes `preset`. */
export function useDeletePreset() {
  const { t } = useTranslation();
  const confirmDeletion = useDeletionConfirmation();
  const runDeletePreset = usePresetMutation(deletePreset, 'stats.presets.deleted');
  return async (preset) => {
    const isConfirmed = await confirmDeletion({
      title: t('stats.presets.deleteTitle', { name: preset.name }),
      message: t('stats.presets.deleteMessage'),
    });
    if (isConfirmed) await runDeletePreset({ presetId: preset.id });
  };
}
