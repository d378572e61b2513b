import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** The last row of a form, which deletes the record being edited. */
export function DeleteRow({ label, onPress }) {
  return (
    <RowGroup>
      <ListRow icon="trash" accent="red" title={label} hasChevron={false} onPress={onPress} />
    </RowGroup>
  );
}
