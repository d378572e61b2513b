import { useTranslation } from '../../../hooks/translation';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';

/** The header of selection mode. "Select all" adds the listed `members` to the selection. */
export function SelectionHeader({ members, selectedIds, onChange, onClose, children }) {
  const { t } = useTranslation();
  const combinedIds = [...new Set([...selectedIds, ...members.map((member) => member.id)])];
  const canSelectMore = combinedIds.length > selectedIds.length;
  return (
    <Header
      isModal
      title={t('members.selection.title')}
      subtitle={t('common.memberCount', { count: selectedIds.length })}
      onClose={onClose}
      actions={
        <Button
          variant="link"
          label={t(canSelectMore ? 'members.selection.selectAll' : 'members.selection.selectNone')}
          onPress={() => onChange(canSelectMore ? combinedIds : [])}
        />
      }
    >
      {children}
    </Header>
  );
}
