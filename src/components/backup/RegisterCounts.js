import { useTranslation } from '../../hooks/translation';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const COUNT_ROWS = [
  { name: 'memberCount', icon: 'people', accent: 'blue' },
  { name: 'photoCount', icon: 'image', accent: 'violet' },
  { name: 'rollCount', icon: 'checkmark-done', accent: 'green' },
  { name: 'attendanceCount', icon: 'stats-chart', accent: 'sky' },
];

/** What a register or a backup holds. */
export function RegisterCounts({ counts }) {
  const { t, language } = useTranslation();
  return (
    <RowGroup>
      {COUNT_ROWS.map(({ name, ...rowProps }) => {
        const title = t(`backup.counts.${name}`);
        return (
          <ListRow
            key={name}
            accessible
            role="group"
            aria-label={`${title}, ${counts[name]}`}
            title={title}
            trailing={<Text weight="semibold">{counts[name].toLocaleString(language)}</Text>}
            {...rowProps}
          />
        );
      })}
    </RowGroup>
  );
}
