import { useMemo, useState } from 'react';
import { getImportBaseline, importRoster } from '../services/rosterImport/rosterImport';
import { parseRoster } from '../services/rosterImport/rosterParsing';
import { planImport } from '../services/rosterImport/rosterPlanning';
import { pickRosterSource, readPastedSource } from '../services/rosterImport/rosterSource';
import { toggleItem } from '../utils/collections';
import { useToday } from './clock';
import { useEnrolmentMutation } from './enrolments';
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

/** Holds the leader's choices about `sheets`, with the `roster` and the `plan` that they lead to. */
export function useImportDraft({ sheets, baseline, initialSlotId }) {
  const today = useToday();
  const runImport = useEnrolmentMutation(importRoster);
  const [choices, setChoices] = useState({});
  const [linesAddedAsNew, setLinesAddedAsNew] = useState([]);
  const [shouldRestore, setShouldRestore] = useState(false);
  const [slotId, setSlotId] = useState(
    baseline.classes.find((slot) => slot.id === initialSlotId)?.id ?? null,
  );

  const roster = useMemo(
    () => parseRoster(sheets, { ...choices, today }),
    [sheets, choices, today],
  );
  const { entries } = roster;
  const plan = useMemo(
    () => planImport({ ...baseline, entries, linesAddedAsNew, shouldRestore }),
    [baseline, entries, linesAddedAsNew, shouldRestore],
  );
  const updateChoices = (changes) => setChoices((current) => ({ ...current, ...changes }));

  return {
    roster,
    plan,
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
