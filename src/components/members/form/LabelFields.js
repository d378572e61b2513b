import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLabels } from '../../../hooks/labels';
import { useTranslation } from '../../../hooks/translation';
import { toggleItem } from '../../../utils/collections';
import { Field } from '../../form/Field';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { LabelSheet } from '../labels/LabelSheet';

function LabelChips({ kind, title, selectedIds, onToggle }) {
  const { t } = useTranslation();
  const { data: labels = [] } = useLabels(kind);
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Field label={title}>
      <ChipGroup>
        {labels.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => onToggle(id)}
          />
        ))}
        <Button
          variant="link"
          icon="add"
          label={t(`members.labels.${kind}.new`)}
          onPress={() => setIsCreating(true)}
          style={styles.newButton}
        />
      </ChipGroup>
      {isCreating && (
        <LabelSheet
          kind={kind}
          labelCount={labels.length}
          onSaved={onToggle}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Field>
  );
}

export function CategoryField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'categoryId' });
  return (
    <LabelChips
      kind="category"
      title={t('members.fields.category')}
      selectedIds={[field.value]}
      onToggle={(id) => field.onChange(id === field.value ? null : id)}
    />
  );
}

export function GroupsField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'groupIds' });
  return (
    <LabelChips
      kind="group"
      title={t('members.fields.groups')}
      selectedIds={field.value}
      onToggle={(id) => field.onChange(toggleItem(field.value, id))}
    />
  );
}

const styles = StyleSheet.create({
  newButton: { maxWidth: '100%' },
});
