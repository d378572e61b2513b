import { useState } from 'react';
import { useToday } from '../../hooks/clock';
import { usePrintClassList, usePrintRegister } from '../../hooks/printing';
import { useReportDraft } from '../../hooks/reportDraft';
import { useRegisterGrid } from '../../hooks/statistics';
import { useTranslation } from '../../hooks/translation';
import { formatFilterOption, formatScopeDates } from '../../i18n/reportLabels';
import { resolvePeriod } from '../../utils/periods';
import { PeriodChip } from '../reports/PeriodChip';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { Columns } from '../ui/Columns';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { OptionSheet } from '../ui/OptionSheet';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { RegisterGrid } from './RegisterGrid';

function ClassChip({ slots, slot, onChange }) {
  const translator = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = translator.t('stats.filters.slotId');
  const formatSlot = (option) => formatFilterOption(translator, option);
  return (
    <>
      <Chip
        hasMenu
        isSelected={Boolean(slot)}
        label={slot ? formatSlot(slot) : title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={slots.map((option) => ({ value: option.id, label: formatSlot(option) }))}
          value={slot?.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function PrintActions({ scope, hasClassList }) {
  const { t } = useTranslation();
  const printClassList = usePrintClassList();
  const printRegister = usePrintRegister();
  return (
    <Columns gap={8}>
      {hasClassList && (
        <Button
          variant="secondary"
          label={t('stats.classList.title')}
          onPress={() => printClassList({ slotId: scope.slotId })}
        />
      )}
      <Button
        icon="print-outline"
        label={t('stats.register.print')}
        onPress={() => printRegister({ scope })}
      />
    </Columns>
  );
}

function EmptyRegister({ hasSessions, onShowAll }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="grid"
      accent="sky"
      title={t('stats.register.empty.title')}
      message={t(`stats.register.empty.${hasSessions ? 'noMember' : 'noSession'}`)}
    >
      {onShowAll && (
        <Button variant="secondary" label={t('stats.register.empty.action')} onPress={onShowAll} />
      )}
    </EmptyState>
  );
}

/** The register of one of `slots`. It starts on the period of Stats and leaves Stats as it is. */
export function RegisterScreen({ slots, initialSlotId }) {
  const translator = useTranslation();
  const [slotId, setSlotId] = useState(initialSlotId);
  const [period, setPeriod] = useState(useReportDraft().filters.period);
  const scope = { slotId, ...resolvePeriod(period, useToday()) };
  const gridQuery = useRegisterGrid(scope);
  const slot = slots.find(({ id }) => id === slotId);
  const hasCells = gridQuery.data?.sessions.length > 0 && gridQuery.data.members.length > 0;
  const showAllTime = period.type === 'all' ? null : () => setPeriod({ type: 'all' });

  const header = (
    <Header
      title={translator.t('stats.register.title')}
      subtitle={formatScopeDates(translator, scope)}
    >
      <ChipRow>
        <ClassChip slots={slots} slot={slot} onChange={setSlotId} />
        <PeriodChip period={period} onChange={setPeriod} />
      </ChipRow>
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={hasCells && <PrintActions scope={scope} hasClassList={!slot?.isDeleted} />}
      isScrollable={!hasCells}
      maxWidth="100%"
    >
      <QueryState query={gridQuery}>
        {(grid) =>
          hasCells ? (
            <RegisterGrid grid={grid} />
          ) : (
            <EmptyRegister hasSessions={grid.sessions.length > 0} onShowAll={showAllTime} />
          )
        }
      </QueryState>
    </Screen>
  );
}
