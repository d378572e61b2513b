import { useWindowDimensions } from 'react-native';
import { useTranslation } from '../../../hooks/translation';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';

// Above this, a text button leaves no room for the title.
const TEXT_BUTTON_MAX_FONT_SCALE = 1.2;

/** The header of selection mode. "Select all" adds the listed `members` to the selection. */
export function SelectionHeader({ members, selectedIds, onChange, onClose, children }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const combinedIds = [...new Set([...selectedIds, ...members.map((member) => member.id)])];
  const canSelectMore = combinedIds.length > selectedIds.length;
  const buttonProps = {
    label: t(canSelectMore ? 'members.selection.selectAll' : 'members.selection.selectNone'),
    onPress: () => onChange(canSelectMore ? combinedIds : []),
  };
  return (
    <Header
      isModal
      title={t('members.selection.title')}
      subtitle={t('common.memberCount', { count: selectedIds.length })}
      onClose={onClose}
      actions={
        fontScale > TEXT_BUTTON_MAX_FONT_SCALE ? (
          <IconButton icon="checkmark-done" {...buttonProps} />
        ) : (
          <Button variant="link" {...buttonProps} />
        )
      }
    >
      {children}
    </Header>
  );
}
