import { useState } from 'react';
import { useDeletionConfirmation } from '../../../hooks/feedback';
import { useDeleteLabel, useLabels, useReorderCategories } from '../../../hooks/labels';
import { useTranslation } from '../../../hooks/translation';
import { MAX_WIDTHS } from '../../../theme/metrics';
import { DeleteRow } from '../../form/DeleteRow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { QueryState } from '../../ui/QueryState';
import { RowList } from '../../ui/RowList';
import { RowWithButtons } from '../../ui/RowWithButtons';
import { Screen } from '../../ui/Screen';
import { LABEL_APPEARANCE, LabelRow } from './LabelRow';
import { LabelSheet } from './LabelSheet';

function MoveButtons({ categories, category }) {
  const { t } = useTranslation();
  const reorderCategories = useReorderCategories();
  const index = categories.indexOf(category);

  function moveCategory(newIndex) {
    const categoryIds = categories.map(({ id }) => id).filter((id) => id !== category.id);
    categoryIds.splice(newIndex, 0, category.id);
    return reorderCategories({ categoryIds });
  }

  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t('members.labels.moveUp', { name: category.name })}
        isDisabled={index === 0}
        onPress={() => moveCategory(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('members.labels.moveDown', { name: category.name })}
        isDisabled={index === categories.length - 1}
        onPress={() => moveCategory(index + 1)}
      />
    </>
  );
}

/** Manages the labels of `kind`: category or group. */
export function LabelListScreen({ kind }) {
  const { t } = useTranslation();
  const confirmDeletion = useDeletionConfirmation();
  const labelsQuery = useLabels(kind);
  const deleteLabel = useDeleteLabel();
  // Null while the sheet is closed; `{}` for a new label.
  const [sheet, setSheet] = useState(null);
  const labels = labelsQuery.data ?? [];

  async function confirmAndDelete({ id, name, memberCount }) {
    setSheet(null);
    const isConfirmed = await confirmDeletion({
      title: t('members.delete.namedTitle', { name }),
      message: t('members.labels.deleteMessage', { count: memberCount }),
    });
    if (isConfirmed) await deleteLabel({ kind, id });
  }

  function renderLabel(label) {
    const rowProps = { kind, label, onPress: () => setSheet({ label }) };
    if (kind === 'group') return <LabelRow {...rowProps} />;
    return (
      <RowWithButtons buttons={<MoveButtons categories={labels} category={label} />}>
        <LabelRow {...rowProps} hasChevron={false} />
      </RowWithButtons>
    );
  }

  const header = <Header title={t(`members.labels.${kind}.title`)} />;
  const footer = (
    <Button icon="add" label={t(`members.labels.${kind}.new`)} onPress={() => setSheet({})} />
  );
  const emptyState = (
    <EmptyState
      {...LABEL_APPEARANCE[kind]}
      title={t(`members.labels.${kind}.emptyTitle`)}
      message={t(`members.labels.${kind}.emptyMessage`)}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false} maxWidth={MAX_WIDTHS.form}>
      <QueryState query={labelsQuery} hasMargin>
        {() => <RowList items={labels} renderRow={renderLabel} ListEmptyComponent={emptyState} />}
      </QueryState>
      {sheet && (
        <LabelSheet
          kind={kind}
          label={sheet.label}
          labelCount={labels.length}
          onClose={() => setSheet(null)}
        >
          {sheet.label && (
            <DeleteRow
              label={t(`members.labels.${kind}.delete`)}
              onPress={() => confirmAndDelete(sheet.label)}
            />
          )}
        </LabelSheet>
      )}
    </Screen>
  );
}
