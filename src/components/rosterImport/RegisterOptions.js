import { useTranslation } from '../../hooks/translation';
import { formatFullName } from '../../utils/text';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { formatExcerpt } from './labels';
import { OptionRow } from './OptionRow';

/** The choices about what the import also does: restore archived members, and enrol everyone. */
export function RegisterOptions({ classes, draft }) {
  const { t, formatSlotTime } = useTranslation();
  const archivedNames = draft.plan.archivedPeople.map(({ member }) => formatFullName(member));
  const classOptions = [
    {
      value: null,
      label: t('rosterImport.enrol.none'),
      subtitle: t('rosterImport.enrol.noneHint'),
      accent: 'slate',
    },
    ...classes.map((slot) => ({
      value: slot.id,
      label: slot.activityName,
      subtitle: formatSlotTime(slot),
      accent: slot.colour,
    })),
  ];

  return (
    <>
      {classes.length > 0 && (
        <Section title={t('rosterImport.enrol.title')}>
          <RowGroup>
            <OptionRow
              label={t('rosterImport.enrol.title')}
              icon="basketball"
              options={classOptions}
              value={draft.slotId}
              onChange={draft.setSlotId}
            />
          </RowGroup>
        </Section>
      )}
      {archivedNames.length > 0 && (
        <RowGroup>
          <SwitchRow
            icon="archive"
            accent="amber"
            title={t('rosterImport.restore', { count: archivedNames.length })}
            subtitle={formatExcerpt(archivedNames.join(', '))}
            isOn={draft.shouldRestore}
            onChange={draft.setShouldRestore}
          />
        </RowGroup>
      )}
    </>
  );
}
