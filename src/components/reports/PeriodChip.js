import { useState } from 'react';
import { CALENDAR_PERIOD_TYPES, CURRENT_SEASON } from '../../config/reports';
import { useTranslation } from '../../hooks/translation';
import { formatPeriod } from '../../i18n/reportLabels';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { CustomPeriodForm } from './CustomPeriodForm';
import { PeriodGrid } from './PeriodGrid';

// These follow today's date, so a report saved with one stays current.
const RELATIVE_PERIODS = [
  { type: 'week', offset: 0 },
  { type: 'month', offset: 0 },
  CURRENT_SEASON,
  { type: 'week', offset: -1 },
  { type: 'month', offset: -1 },
  { type: 'all' },
];
const TABS = [...CALENDAR_PERIOD_TYPES, 'custom'];

function PeriodPicker({ period, onSelect }) {
  const translator = useTranslation();
  const { t } = translator;
  const isFixed = Boolean(period.date ?? period.startDate);
  const [tab, setTab] = useState(isFixed ? period.type : 'month');
  return (
    <>
      <ChipGroup>
        {RELATIVE_PERIODS.map((option) => (
          <Chip
            key={`${option.type}${option.offset}`}
            role="radio"
            label={formatPeriod(translator, option)}
            isSelected={option.type === period.type && option.offset === period.offset}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipGroup>
      <SegmentedControl
        label={t('stats.period.kind')}
        options={TABS.map((value) => ({ value, label: t(`stats.period.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'custom' ? (
        <CustomPeriodForm period={period} onSubmit={onSelect} />
      ) : (
        <PeriodGrid key={tab} type={tab} period={period} onSelect={onSelect} />
      )}
    </>
  );
}

export function PeriodChip({ period, onChange }) {
  const translator = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = translator.t('stats.period.title');
  const label = formatPeriod(translator, period);

  function selectPeriod(newPeriod) {
    setIsOpen(false);
    onChange(newPeriod);
  }

  return (
    <>
      <Chip
        hasMenu
        isSelected
        label={label}
        aria-label={`${title}, ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <PeriodPicker period={period} onSelect={selectPeriod} />
        </Sheet>
      )}
    </>
  );
}
