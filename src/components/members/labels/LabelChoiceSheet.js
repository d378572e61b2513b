import { useState } from 'react';
import { useLabels } from '../../../hooks/labels';
import { useTranslation } from '../../../hooks/translation';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { LabelRow } from './LabelRow';
import { LabelSheet } from './LabelSheet';

/** Picks or creates a category or a group. `onChoose` receives its id, or null for no category. */
export function LabelChoiceSheet({ kind, onChoose, onClose }) {
  const { t } = useTranslation();
  const labelsQuery = useLabels(kind);
  const [isCreating, setIsCreating] = useState(false);

  function chooseLabel(labelId) {
    onClose();
    return onChoose(labelId);
  }

  if (isCreating) {
    const labelCount = labelsQuery.data.length;
    return <LabelSheet kind={kind} labelCount={labelCount} onSaved={onChoose} onClose={onClose} />;
  }
  return (
    <Sheet title={t(`members.labels.${kind}.assign`)} onClose={onClose}>
      <QueryState query={labelsQuery}>
        {(labels) => (
          <RowGroup>
            {labels.map((label) => (
              <LabelRow
                key={label.id}
                kind={kind}
                label={label}
                hasChevron={false}
                onPress={() => chooseLabel(label.id)}
              />
            ))}
            {kind === 'category' && (
              <ListRow
                icon="remove"
                accent="slate"
                title={t('members.labels.category.none')}
                hasChevron={false}
                onPress={() => chooseLabel(null)}
              />
            )}
            <ListRow
              icon="add"
              title={t(`members.labels.${kind}.new`)}
              onPress={() => setIsCreating(true)}
            />
          </RowGroup>
        )}
      </QueryState>
    </Sheet>
  );
}
