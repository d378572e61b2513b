import { router } from 'expo-router';
import { FREE_MEMBER_LIMIT } from '../../../config/subscription';
import { useExportMembers, useExportTemplate } from '../../../hooks/dataExport';
import { useMemberQuota } from '../../../hooks/members';
import { useTranslation } from '../../../hooks/translation';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { MenuButton } from '../../ui/MenuButton';

function formatQuota(t, { isSubscribed, memberCount }) {
  return isSubscribed
    ? t('common.memberCount', { count: memberCount })
    : `${memberCount} / ${FREE_MEMBER_LIMIT}`;
}

/** `activeFilters` is null when nothing filters the list. An empty register hides `children`. */
export function MemberListHeader({ activeFilters, resultCount, onSelect, children }) {
  const { t } = useTranslation();
  const { data: quota } = useMemberQuota();
  const exportMembers = useExportMembers();
  const exportTemplate = useExportTemplate();
  const hasMembers = quota?.memberCount !== 0;
  const hasResults = resultCount > 0;

  const menuItems = [
    hasResults && {
      label: t('members.menu.select'),
      icon: 'checkbox',
      accent: 'blue',
      onPress: onSelect,
    },
    {
      label: t('members.menu.import'),
      icon: 'download',
      accent: 'green',
      onPress: () => router.navigate('/import'),
    },
    hasMembers && {
      label: t('members.menu.exportAll'),
      icon: 'share',
      accent: 'sky',
      onPress: () => exportMembers(),
    },
    hasResults &&
      activeFilters && {
        label: t('members.menu.exportFiltered', { count: resultCount }),
        icon: 'funnel',
        accent: 'sky',
        onPress: () => exportMembers(activeFilters),
      },
    { label: t('members.menu.template'), icon: 'document', onPress: exportTemplate },
  ];

  return (
    <Header
      icon="people"
      accent="blue"
      title={t('common.tabs.members')}
      subtitle={quota && formatQuota(t, quota)}
      actions={
        <>
          <MenuButton title={t('common.tabs.members')} items={menuItems} />
          <IconButton
            isPrimary
            icon="add"
            label={t('members.new')}
            onPress={() => router.navigate('/members/new')}
          />
        </>
      }
    >
      {hasMembers && children}
    </Header>
  );
}
