import { MemberDetailScreen } from '../../src/components/members/detail/MemberDetailScreen';
import { MemberListScreen } from '../../src/components/members/list/MemberListScreen';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { SplitView } from '../../src/components/ui/SplitView';
import { useDetailSelection } from '../../src/hooks/detailSelection';
import { useTranslation } from '../../src/hooks/translation';

export default function MembersRoute() {
  const { t } = useTranslation();
  const { selectedId, openDetail, closeDetail } = useDetailSelection('/members');
  return (
    <SplitView
      list={
        <MemberListScreen
          openMemberId={selectedId}
          onOpenMember={openDetail}
          onCloseMember={closeDetail}
        />
      }
      detail={selectedId && <MemberDetailScreen key={selectedId} memberId={selectedId} />}
      onCloseDetail={closeDetail}
      placeholder={
        <EmptyState
          icon="person"
          accent="blue"
          title={t('members.placeholder.title')}
          message={t('members.placeholder.message')}
        />
      }
    />
  );
}
