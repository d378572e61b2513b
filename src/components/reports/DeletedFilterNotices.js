import { useFilterDescriptions } from '../../hooks/reportDraft';
import { useTranslation } from '../../hooks/translation';
import { Notice } from '../ui/Notice';

/** Warns about each filter of the draft whose class, group or other record was deleted. */
export function DeletedFilterNotices() {
  const { t } = useTranslation();
  return useFilterDescriptions()
    .filter((description) => description.isDeleted)
    .map(({ filterName, label, isMissing }) => (
      <Notice
        key={filterName}
        icon="warning"
        accent="amber"
        message={t(`stats.filters.${isMissing ? 'missingNotice' : 'deletedNotice'}`, { label })}
      />
    ));
}
