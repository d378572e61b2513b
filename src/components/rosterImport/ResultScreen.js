import { useClassOptions } from '../../hooks/classes';
import { useCloseScreen } from '../../hooks/navigation';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { CountTiles } from './CountTiles';
import { FreeLimitCard } from './FreeLimitCard';
import { createErrorSection, createMemberSection } from './lineSections';
import { SectionedList } from './SectionedList';

function OtherChanges({ result }) {
  const { t } = useTranslation();
  const className = useClassOptions().find(({ value }) => value === result.slotId)?.label;
  const changes = [
    {
      name: 'enrolled',
      count: result.enrolledCount,
      icon: 'basketball',
      accent: 'indigo',
      subtitle: className,
    },
    { name: 'completed', count: result.completedCount, icon: 'create', accent: 'blue' },
    { name: 'restored', count: result.restoredCount, icon: 'archive', accent: 'amber' },
  ].filter(({ count }) => count > 0);
  if (changes.length === 0) return null;
  return (
    <RowGroup>
      {changes.map(({ name, count, ...rowProps }) => (
        <ListRow key={name} title={t(`rosterImport.result.${name}`, { count })} {...rowProps} />
      ))}
    </RowGroup>
  );
}

/** `result` is importRoster's, with the `errors` of the file and the chosen `slotId`. */
export function ResultScreen({ result }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { addedCount, knownCount, errors, skippedRows } = result;
  const omittedCount = errors.length + skippedRows.length;
  const sections = [
    createErrorSection(t, errors),
    createMemberSection(t, { id: 'skipped', accent: 'amber', rows: skippedRows }),
  ];

  return (
    <Screen
      header={<Header isModal title={t('rosterImport.result.title')} />}
      footer={<Button label={t('common.actions.done')} onPress={closeScreen} />}
      isScrollable={false}
      maxWidth={MAX_WIDTHS.form}
    >
      <SectionedList sections={sections}>
        <EmptyState
          icon="checkmark"
          accent="green"
          title={t(`rosterImport.result.${addedCount > 0 ? 'added' : 'noneAdded'}`, {
            count: addedCount,
          })}
          message={t(`rosterImport.result.${omittedCount > 0 ? 'leftOut' : 'noneLeftOut'}`, {
            count: omittedCount,
          })}
        />
        <CountTiles
          newCount={addedCount}
          knownCount={knownCount}
          errorCount={errors.length}
          skippedCount={skippedRows.length}
        />
        <OtherChanges result={result} />
        {skippedRows.length > 0 && (
          <FreeLimitCard title={t('rosterImport.limit.skipped', { count: skippedRows.length })} />
        )}
      </SectionedList>
    </Screen>
  );
}
