import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMark } from '../../hooks/marks';
import { useLayout, useTheme } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { getClearedStatus } from '../../services/sessions/rollRules';
import { RADII } from '../../theme/metrics';
import { STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ReasonField } from './ReasonField';

const STATUSES_WITH_REASON = ['absent_justified', 'absent_unjustified', 'late'];

function StatusChoice({ status, onPress }) {
  const { t } = useTranslation();
  const { accent, icon } = STATUS_APPEARANCE[status];
  const { background, border } = useTheme().accents[accent];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.choice, { backgroundColor: background, borderColor: border }]}
    >
      <IconSquare icon={icon} accent={accent} />
      <Text weight="semibold" colour={accent} style={styles.choiceLabel}>
        {t(`common.status.${status}`)}
      </Text>
    </Touchable>
  );
}

/** The reason field and every status. `onChoose` receives `{ status, reason }`. */
export function StatusChoices({ session, member, onChoose }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const mark = useMark(session.key, member.id);
  const [reason, setReason] = useState(mark.reason ?? '');
  const enteredReason = reason.trim() || null;
  // An earlier absence's reason does not carry over to Present.
  const presentReason =
    enteredReason === mark.reason && mark.status !== 'present' ? null : enteredReason;
  const reasonChoices = STATUSES_WITH_REASON.map((status) => (
    <StatusChoice
      key={status}
      status={status}
      onPress={() => onChoose({ status, reason: enteredReason })}
    />
  ));

  return (
    <>
      <ReasonField value={reason} onChange={setReason} />
      {isCompact ? <Columns gap={6}>{reasonChoices}</Columns> : reasonChoices}
      <Columns gap={6}>
        <Button
          variant="secondary"
          label={t('common.status.present')}
          onPress={() => onChoose({ status: 'present', reason: presentReason })}
        />
        <Button
          variant="secondary"
          label={t('common.status.exempt')}
          onPress={() => onChoose({ status: 'exempt', reason: enteredReason })}
        />
        <Button
          variant="secondary"
          label={t('common.actions.clear')}
          onPress={() => onChoose({ status: getClearedStatus(session, member), reason: null })}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  choiceLabel: { flexShrink: 1 },
});
