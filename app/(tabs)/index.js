import { RollScreen } from '../../src/components/roll/RollScreen';
import { TodayScreen } from '../../src/components/today/TodayScreen';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { SplitView } from '../../src/components/ui/SplitView';
import { useDetailSelection } from '../../src/hooks/detailSelection';
import { useTranslation } from '../../src/hooks/translation';

export default function TodayRoute() {
  const { t } = useTranslation();
  const { selectedId, openDetail, closeDetail } = useDetailSelection('/roll');
  return (
    <SplitView
      list={<TodayScreen selectedKey={selectedId} onOpenSession={openDetail} />}
      detail={selectedId && <RollScreen key={selectedId} sessionKey={selectedId} />}
      onCloseDetail={closeDetail}
      placeholder={
        <EmptyState
          icon="checkmark-done"
          accent="green"
          title={t('today.placeholder.title')}
          message={t('today.placeholder.message')}
        />
      }
    />
  );
}
