import { useState } from 'react';
import { useToday } from '../../hooks/clock';
import { useMarkActions } from '../../hooks/marks';
import { useRoll } from '../../hooks/rolls';
import { useTranslation } from '../../hooks/translation';
import { getRollMode, isRollEditable } from '../../services/sessions/rollRules';
import { QueryScreen } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { RollFooter } from './RollFooter';
import { RollHeader } from './RollHeader';
import { RollList } from './RollList';
import { StatusSheet } from './StatusSheet';

function LoadedRoll({ roll }) {
  const { session, members } = roll;
  const today = useToday();
  const markActions = useMarkActions(session.key);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [sheetMemberId, setSheetMemberId] = useState(null);
  const sheetMember = members.find((member) => member.id === sheetMemberId);
  const mode = getRollMode(session, { isCorrecting, today });
  const isEditable = isRollEditable(mode);

  return (
    <Screen
      isScrollable={false}
      header={
        <RollHeader roll={roll} isEditable={isEditable} onUndo={markActions.undoLastAction} />
      }
      footer={
        <RollFooter
          roll={roll}
          mode={mode}
          markActions={markActions}
          onEdit={() => setIsCorrecting(true)}
        />
      }
    >
      <RollList
        roll={roll}
        mode={mode}
        isEditable={isEditable}
        onToggleMember={markActions.toggleMember}
        onOpenMember={setSheetMemberId}
      />
      {sheetMember && (
        <StatusSheet
          session={session}
          member={sheetMember}
          isEditable={isEditable}
          onMark={markActions.setMark}
          onEdit={() => setIsCorrecting(true)}
          onClose={() => setSheetMemberId(null)}
        />
      )}
    </Screen>
  );
}

export function RollScreen({ sessionKey }) {
  const { t } = useTranslation();
  const rollQuery = useRoll(sessionKey);
  return (
    <QueryScreen query={rollQuery} title={t('roll.title')}>
      {(roll) => <LoadedRoll roll={roll} />}
    </QueryScreen>
  );
}
