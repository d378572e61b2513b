import { useState } from 'react';
import { useTranslation } from '../../hooks/translation';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** A sheet of actions. `items` are `{ label, icon, accent, onPress }`; falsy ones are skipped. */
export function MenuSheet({ title, items, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.filter(Boolean).map(({ label, onPress, accent = 'slate', ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            accent={accent}
            hasChevron={false}
            onPress={() => {
              onClose();
              return onPress();
            }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "more actions" button of a header, with its MenuSheet. */
export function MenuButton({ title, items }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
