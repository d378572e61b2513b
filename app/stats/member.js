import { useState } from 'react';
import { MemberName } from '../../src/components/members/MemberName';
import { Avatar } from '../../src/components/ui/Avatar';
import { Button } from '../../src/components/ui/Button';
import { Chip, ChipRow } from '../../src/components/ui/Chip';
import { ChoiceRow } from '../../src/components/ui/ChoiceRow';
import { NoMatchState } from '../../src/components/ui/EmptyState';
import { Header } from '../../src/components/ui/Header';
import { QueryState } from '../../src/components/ui/QueryState';
import { RowList } from '../../src/components/ui/RowList';
import { Screen } from '../../src/components/ui/Screen';
import { SearchField } from '../../src/components/ui/SearchField';
import { useMembers } from '../../src/hooks/members';
import { useCloseScreen } from '../../src/hooks/navigation';
import { useReportActions, useReportDraft } from '../../src/hooks/reportDraft';
import { useTranslation } from '../../src/hooks/translation';
import { MAX_WIDTHS } from '../../src/theme/metrics';
import { formatFullName } from '../../src/utils/text';

const EMPTY_SEARCH = { query: '', isArchived: false };

export default function MemberFilterRoute() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { filters } = useReportDraft();
  const { changeFilters } = useReportActions();
  const [search, setSearch] = useState(EMPTY_SEARCH);
  const membersQuery = useMembers(search);

  function selectMember(memberId) {
    changeFilters({ memberId });
    closeScreen();
  }

  const header = (
    <>
      <Header isModal title={t('stats.filters.chooseMember')}>
        <SearchField
          label={t('roll.search')}
          value={search.query}
          onChange={(query) => setSearch({ ...search, query })}
        />
      </Header>
      <ChipRow>
        <Chip
          label={t('members.filters.isArchived')}
          isSelected={search.isArchived}
          onPress={() => setSearch({ ...search, isArchived: !search.isArchived })}
        />
      </ChipRow>
    </>
  );
  const footer = filters.memberId && (
    <Button
      variant="secondary"
      label={t('stats.filters.allMembers')}
      onPress={() => selectMember(null)}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false} maxWidth={MAX_WIDTHS.form}>
      <QueryState query={membersQuery} hasMargin>
        {(members) => (
          <RowList
            items={members}
            ListEmptyComponent={<NoMatchState onClear={() => setSearch(EMPTY_SEARCH)} />}
            renderRow={(member) => (
              <ChoiceRow
                role="radio"
                label={formatFullName(member)}
                leading={<Avatar member={member} size={36} />}
                title={<MemberName member={member} />}
                isChecked={member.id === filters.memberId}
                onPress={() => selectMember(member.id)}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
