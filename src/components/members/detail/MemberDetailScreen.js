import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useMemberActions } from '../../../hooks/memberActions';
import { useExportMemberData, useMemberHistory, useMemberProfile } from '../../../hooks/members';
import { useCloseScreen } from '../../../hooks/navigation';
import { useMemberAttendanceCounts } from '../../../hooks/statistics';
import { useTranslation } from '../../../hooks/translation';
import { formatFullName } from '../../../utils/text';
import { DeferredContent } from '../../ui/DeferredContent';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { MenuButton } from '../../ui/MenuButton';
import { QueryScreen } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { AttendanceCard } from './AttendanceCard';
import { ClassesSection } from './ClassesSection';
import { HistorySection } from './HistorySection';
import { MemberAlerts } from './MemberAlerts';
import { MemberIdentity } from './MemberIdentity';
import { ProfileSection } from './ProfileSection';
import { ContactsSection, ExemptionsSection, ObservationsSection } from './RecordSections';

// In a window shorter than this, at the default text size, the identity scrolls with the content.
const FIXED_IDENTITY_MIN_HEIGHT = 700;
const RECENT_RECORD_COUNT = 5;

function LoadedMember({ member, countsQuery, historyQuery }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const name = formatFullName(member);
  const actions = useMemberActions({ memberIds: [member.id], name });
  const exportMemberData = useExportMemberData();
  const closeScreen = useCloseScreen();
  const isIdentityFixed = height / fontScale >= FIXED_IDENTITY_MIN_HEIGHT;

  async function deleteMember() {
    if (await actions.deleteMembers()) closeScreen();
  }

  const menuItems = [
    {
      label: t('members.dataExport.action'),
      icon: 'share',
      accent: 'sky',
      onPress: () => exportMemberData({ memberId: member.id }),
    },
    {
      label: t(member.archived ? 'members.unarchive' : 'members.archive'),
      icon: 'archive',
      onPress: () => actions.setArchived(!member.archived),
    },
    { label: t('common.actions.delete'), icon: 'trash', accent: 'red', onPress: deleteMember },
  ];
  const headerActions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('members.edit')}
        onPress={() => router.navigate(`/members/${member.id}/edit`)}
      />
      <MenuButton title={name} items={menuItems} />
    </>
  );
  const identity = <MemberIdentity member={member} />;

  return (
    <Screen header={<Header actions={headerActions}>{isIdentityFixed && identity}</Header>}>
      {!isIdentityFixed && identity}
      <MemberAlerts member={member} onUnarchive={() => actions.setArchived(false)} />
      <AttendanceCard countsQuery={countsQuery} />
      <ContactsSection member={member} />
      <HistorySection memberId={member.id} historyQuery={historyQuery} />
      <DeferredContent>
        <ClassesSection member={member} onEnrol={actions.enrolInClass} />
        <ExemptionsSection member={member} />
        <ObservationsSection member={member} />
        <ProfileSection member={member} />
      </DeferredContent>
    </Screen>
  );
}

export function MemberDetailScreen({ memberId }) {
  // Queries complete in order, so the profile comes last and the screen appears in one render.
  const countsQuery = useMemberAttendanceCounts(memberId);
  const historyQuery = useMemberHistory({ memberId, limit: RECENT_RECORD_COUNT });
  const profileQuery = useMemberProfile(memberId);
  return (
    <QueryScreen query={profileQuery}>
      {(member) => (
        <LoadedMember member={member} countsQuery={countsQuery} historyQuery={historyQuery} />
      )}
    </QueryScreen>
  );
}
