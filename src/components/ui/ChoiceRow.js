import { Icon } from './Icon';
import { ListRow } from './ListRow';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
};

/** A ListRow that is a `checkbox` or a `radio`. */
export function ChoiceRow({ role = 'checkbox', isChecked, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      hasChevron={false}
      control={
        <Icon
          name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
          size={26}
          colour={isChecked ? 'link' : 'placeholder'}
        />
      }
      {...rowProps}
    />
  );
}
