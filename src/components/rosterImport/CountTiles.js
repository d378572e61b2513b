import { useTranslation } from '../../hooks/translation';
import { Columns } from '../ui/Columns';
import { StatTile } from '../ui/StatTile';

export function CountTiles({ newCount, knownCount, errorCount, skippedCount }) {
  const { t } = useTranslation();
  const getTileProps = (name, count) => ({
    value: count,
    label: t(`rosterImport.counts.${name}`, { count }),
  });
  return (
    <Columns minWidth={66} gap={6}>
      <StatTile accent="green" {...getTileProps('new', newCount)} />
      <StatTile accent="blue" {...getTileProps('known', knownCount)} />
      <StatTile
        accent={errorCount > 0 ? 'red' : 'slate'}
        {...getTileProps('invalid', errorCount)}
      />
      {skippedCount > 0 && <StatTile accent="amber" {...getTileProps('skipped', skippedCount)} />}
    </Columns>
  );
}
