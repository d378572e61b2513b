import { useTranslation } from '../../../hooks/translation';
import { ListRow } from '../../ui/ListRow';

export const LABEL_APPEARANCE = {
  category: { icon: 'pricetag', accent: 'indigo' },
  group: { icon: 'people', accent: 'teal' },
};

export function LabelRow({ kind, label, ...rowProps }) {
  const { t } = useTranslation();
  const { icon, accent } = LABEL_APPEARANCE[kind];
  const memberCountText = t('common.memberCount', { count: label.memberCount });
  return (
    <ListRow
      label={`${label.name}, ${memberCountText}`}
      icon={icon}
      accent={label.colour ?? accent}
      title={label.name}
      titleWeight="semibold"
      subtitle={memberCountText}
      {...rowProps}
    />
  );
}
