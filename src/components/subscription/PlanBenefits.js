import { useTranslation } from '../../hooks/translation';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const BENEFITS = [
  { name: 'members', icon: 'people', accent: 'blue' },
  { name: 'import', icon: 'document-text', accent: 'teal' },
  { name: 'records', icon: 'lock-closed', accent: 'slate' },
];

export function PlanBenefits() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {BENEFITS.map(({ name, icon, accent }) => (
        <ListRow
          key={name}
          icon={icon}
          accent={accent}
          titleWeight="semibold"
          title={t(`subscription.benefits.${name}.title`)}
          subtitle={t(`subscription.benefits.${name}.subtitle`)}
        />
      ))}
    </RowGroup>
  );
}
