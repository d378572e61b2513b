import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCloseScreen } from '../../hooks/navigation';
import { useReportActions } from '../../hooks/reportDraft';
import { useDeletePreset, useRenamePreset } from '../../hooks/reportPresets';
import { useTranslation } from '../../hooks/translation';
import { describeFilters, formatPeriod } from '../../i18n/reportLabels';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { MenuSheet } from '../ui/MenuButton';
import { PresetNameSheet } from './PresetNameSheet';

const ROW_TYPE_ICONS = { record: 'list', member: 'people', session: 'calendar' };

/** A tap applies `preset` and closes the screen. `options` is the result of listFilterOptions. */
export function PresetCard({ preset, options }) {
  const translator = useTranslation();
  const { t } = translator;
  const closeScreen = useCloseScreen();
  const { applyPreset } = useReportActions();
  const renamePreset = useRenamePreset();
  const deletePreset = useDeletePreset();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const descriptions = describeFilters(translator, preset.filters, options);
  const hasDeletedFilter = descriptions.some((description) => description.isDeleted);

  const menuItems = [
    { label: t('stats.presets.rename'), icon: 'create', onPress: () => setOpenSheet('rename') },
    {
      label: t('common.actions.delete'),
      icon: 'trash',
      accent: 'red',
      onPress: () => deletePreset(preset),
    },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <ListRow
          icon={hasDeletedFilter ? 'warning' : ROW_TYPE_ICONS[preset.rowType]}
          accent={hasDeletedFilter ? 'amber' : 'sky'}
          title={preset.name}
          titleWeight="semibold"
          subtitle={joinDetails(
            formatPeriod(translator, preset.filters.period),
            ...descriptions.map((description) => description.label),
            t(`stats.report.rowTypeHints.${preset.rowType}`),
          )}
          hasChevron={false}
          onPress={() => {
            applyPreset(preset);
            closeScreen();
          }}
        />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('stats.presets.actions', { name: preset.name })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={preset.name} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && (
        <PresetNameSheet
          title={t('stats.presets.rename')}
          initialName={preset.name}
          onSave={(name) => renamePreset({ presetId: preset.id, name })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingLeft: 0, paddingVertical: 6 },
  summary: { flex: 1 },
});
