import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/clock';
import { useEnrolMembers } from '../../hooks/enrolments';
import { useSuccessToast } from '../../hooks/feedback';
import { useRemoveMemberFromRoll } from '../../hooks/rolls';
import { useTranslation } from '../../hooks/translation';
import { hasClass } from '../../services/sessions/sessions';
import { Button } from '../ui/Button';

/** The actions that come up during a roll: recording an exemption, enrolling or removing a visitor. */
export function StatusSheetLinks({ session, member, isEditable, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const enrolMembers = useEnrolMembers();
  const removeMemberFromRoll = useRemoveMemberFromRoll();
  const showSuccess = useSuccessToast();
  const isVisitor = !member.isEnrolled;
  // An enrolment from a past session would add the member to the unfinished rolls since then.
  const canEnrol = isVisitor && hasClass(session) && session.date >= today;

  function openExemptionForm() {
    onClose();
    router.navigate(`/members/${member.id}/exemption?startDate=${session.date}`);
  }

  async function enrolVisitor() {
    onClose();
    const enrolment = {
      slotIds: [session.slotId],
      memberIds: [member.id],
      enrolledAt: session.date,
    };
    const { isSuccess } = await enrolMembers(enrolment);
    if (isSuccess) showSuccess('members.done.enrolled', { count: 1 });
  }

  function removeVisitor() {
    onClose();
    return removeMemberFromRoll({ sessionKey: session.key, memberId: member.id });
  }

  return (
    <View style={styles.links}>
      <Button
        variant="link"
        icon="medkit-outline"
        label={t('members.exemptions.add')}
        onPress={openExemptionForm}
      />
      {canEnrol && (
        <Button
          variant="link"
          icon="person-add-outline"
          label={t('roll.enrolMember')}
          onPress={enrolVisitor}
        />
      )}
      {isVisitor && isEditable && (
        <Button
          variant="link"
          icon="person-remove-outline"
          label={t('roll.removeMember')}
          onPress={removeVisitor}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ links: { marginBottom: -8 } });
