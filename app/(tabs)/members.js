import { router } from 'expo-router';
import { MemberName } from '../../src/components/members/MemberName';
import { Avatar } from '../../src/components/ui/Avatar';
import { Button } from '../../src/components/ui/Button';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Header } from '../../src/components/ui/Header';
import { IconButton } from '../../src/components/ui/IconButton';
import { ListRow } from '../../src/components/ui/ListRow';
import { QueryState } from '../../src/components/ui/QueryState';
import { RowList } from '../../src/components/ui/RowList';
import { Screen } from '../../src/components/ui/Screen';
import { FREE_MEMBER_LIMIT } from '../../src/config/subscription';
import { useMemberQuota, useMembers } from '../../src/hooks/members';
import { useTranslation } from '../../src/hooks/translation';

const openMemberForm = () => router.navigate('/members/new');

function formatQuota(t, { isSubscribed, memberCount }) {
  return isSubscribed
    ? t('common.memberCount', { count: memberCount })
    : `${memberCount} / ${FREE_MEMBER_LIMIT}`;
}

export default function MembersRoute() {
  const { t } = useTranslation();
  const membersQuery = useMembers({});
  const { data: quota } = useMemberQuota();
  const header = (
    <Header
      icon="people"
      accent="blue"
      title={t('common.tabs.members')}
      subtitle={quota && formatQuota(t, quota)}
      actions={
        <IconButton isPrimary icon="add" label={t('members.new')} onPress={openMemberForm} />
      }
    />
  );
  const emptyState = (
    <EmptyState
      icon="people"
      accent="blue"
      title={t('members.empty.title')}
      message={t('members.empty.message')}
    >
      <Button icon="add" label={t('members.empty.action')} onPress={openMemberForm} />
    </EmptyState>
  );
  return (
    <Screen header={header} isScrollable={false}>
      <QueryState query={membersQuery} hasMargin>
        {(members) => (
          <RowList
            items={members}
            ListEmptyComponent={emptyState}
            renderRow={(member) => (
              <ListRow
                leading={<Avatar member={member} />}
                title={<MemberName member={member} />}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
