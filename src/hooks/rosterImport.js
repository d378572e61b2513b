import { useMemo, useState } from 'react';
import { getImportBaseline, importRoster } from '../services/rosterImport/rosterImport';
import { parseRoster } from '../services/rosterImport/rosterParsing';
import { planImport } from '../services/rosterImport/rosterPlanning';
import { pickRosterSource, readPastedSource } from '../services/rosterImport/rosterSource';
import { toggleItem } from '../utils/collections';
import { useToday } from './clock';
import { isOverCapacityError, useCapacityConfirmation } from './enrolments';
import { useComputationJob, useJob } from './job';
import { useServiceMutation, useServiceQuery } from './services';

// Reading a source writes nothing, and its screen shows a failure in place.
const SOURCE_OPTIONS = { shouldRefetch: false, isErrorHandled: () => true };

export function usePickRosterSource() {
  return useServiceMutation(pickRosterSource, SOURCE_OPTIONS);
}

export function useReadPastedSource() {
  return useServiceMutation(readPastedSource, SOURCE_OPTIONS);
}

export function useImportBaseline() {
  return useServiceQuery('importBaseline', getImportBaseline);
}

/** Parses `sheets` with the leader's `choices`. Returns them beside the result of useComputationJob. */
export function useRosterParsing(sheets, options) {
  const today = useToday();
  const [choices, setChoices] = useState({});
  const job = useComputationJob(
    (input) => parseRoster(sheets, input),
    { ...choices, today },
    options,
  );
  return { ...job, choices, setChoices };
}

/** Holds the leader's choices about a finished `parsing`, with its `roster` and their `plan`. */
export function useImportDraft({ parsing, baseline, initialSlotId }) {
  const { choices, setChoices } = parsing;
  const { data: roster, isPlaceholderData: isParsing } = parsing.query;
  const importJob = useJob(importRoster, { isErrorHandled: isOverCapacityError });
  const runImport = useCapacityConfirmation(importJob.runJob);
  const [linesAddedAsNew, setLinesAddedAsNew] = useState([]);
  const [shouldRestore, setShouldRestore] = useState(false);
  const [slotId, setSlotId] = useState(
    baseline.classes.find((slot) => slot.id === initialSlotId)?.id ?? null,
  );

  const { entries } = roster;
  const plan = useMemo(
    () => planImport({ ...baseline, entries, linesAddedAsNew, shouldRestore }),
    [baseline, entries, linesAddedAsNew, shouldRestore],
  );
  const updateChoices = (changes) => setChoices((current) => ({ ...current, ...changes }));

  return {
    roster,
    isBusy: isParsing || importJob.isRunning,
    plan,
    importJob,
    linesAddedAsNew,
    shouldRestore,
    slotId,
    setShouldRestore,
    setSlotId,
    updateChoices,
    selectSheet(sheetIndex) {
      if (sheetIndex === roster.sheetIndex) return;
      setChoices({ sheetIndex });
      setLinesAddedAsNew([]);
    },
    setColumnField: (columnIndex, field) =>
      updateChoices({
        fieldByColumnIndex: { ...choices.fieldByColumnIndex, [columnIndex]: field },
      }),
    toggleAddedAsNew: (line) => setLinesAddedAsNew((lines) => toggleItem(lines, line)),
    confirmImport: () => runImport({ entries, linesAddedAsNew, shouldRestore, slotId }),
  };
}
