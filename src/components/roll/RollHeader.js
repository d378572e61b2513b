import { useCanUndo } from '../../hooks/marks';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { capitalizeText, joinDetails } from '../../utils/text';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { RollMenu } from './RollMenu';
import { RollProgress } from './RollProgress';

function UndoButton({ sessionKey, onUndo }) {
  const { t } = useTranslation();
  const canUndo = useCanUndo(sessionKey);
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={t('roll.undo')}
      isDisabled={!canUndo}
      onPress={onUndo}
    />
  );
}

export function RollHeader({ roll: { session, members }, isEditable, onUndo }) {
  const { formatDate, formatTimeRange } = useTranslation();
  const { hasRail, isCompact } = useLayout();
  const details =
    hasRail && !isCompact ? [formatTimeRange(session), session.location] : [session.startTime];
  return (
    <Header
      title={session.activityName}
      subtitle={joinDetails(capitalizeText(formatDate(session.date, 'dayShort')), ...details)}
      actions={
        <>
          {isEditable && <UndoButton sessionKey={session.key} onUndo={onUndo} />}
          <RollMenu session={session} isEditable={isEditable} />
        </>
      }
    >
      <RollProgress sessionKey={session.key} memberCount={members.length} />
    </Header>
  );
}
