import { useClasses } from '../../hooks/classes';
import { useTranslation } from '../../hooks/translation';
import { FirstClassPrompt } from '../classes/FirstClassPrompt';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { RowGroup } from '../ui/RowGroup';

function FirstLaunch() {
  const { t } = useTranslation();
  return (
    <>
      <FirstClassPrompt />
      <RowGroup>
        <ListRow
          icon="lock-closed"
          accent="slate"
          titleWeight="semibold"
          title={t('today.privacy.title')}
          subtitle={t('today.privacy.message')}
        />
      </RowGroup>
    </>
  );
}

/** A day without sessions: the first-launch prompt until a class exists. */
export function EmptyDay() {
  const { t } = useTranslation();
  const classesQuery = useClasses();
  return (
    <QueryState query={classesQuery}>
      {(classes) =>
        classes.length === 0 ? (
          <FirstLaunch />
        ) : (
          <EmptyState
            icon="sunny"
            accent="green"
            title={t('today.empty.title')}
            message={t('today.empty.message')}
          />
        )
      }
    </QueryState>
  );
}
