import { createSelector, createSlice } from '@reduxjs/toolkit';

// One entry per session key. A mark is `{ memberId, status, reason }`. The screen shows
// `savedMarks` overlaid with `pendingWrites`, so dropping a failed write reverts exactly its marks.
const EMPTY_ROLL = { savedMarks: {}, presetStatuses: {}, pendingWrites: [], undoStack: [] };

function indexMarks(marks) {
  return Object.fromEntries(marks.map((mark) => [mark.memberId, mark]));
}

function omitWrite(writes, writeId) {
  return writes.filter((write) => write.writeId !== writeId);
}

function omitRemovedMembers(writes, savedMarks) {
  return writes
    .map(({ writeId, marks }) => ({
      writeId,
      marks: marks.filter((mark) => mark.memberId in savedMarks),
    }))
    .filter((write) => write.marks.length > 0);
}

export const rollSlice = createSlice({
  name: 'roll',
  initialState: {},
  reducers: {
    loadMarks(state, { payload: { sessionKey, members } }) {
      const { pendingWrites, undoStack } = state[sessionKey] ?? EMPTY_ROLL;
      const savedMarks = indexMarks(
        members.map(({ id, status, reason }) => ({ memberId: id, status, reason })),
      );
      state[sessionKey] = {
        savedMarks,
        pendingWrites,
        undoStack: omitRemovedMembers(undoStack, savedMarks),
        presetStatuses: Object.fromEntries(
          members.map((member) => [member.id, member.presetStatus]),
        ),
      };
    },
    /** `undoMarks` are the marks being replaced; an undo itself has none. */
    startWrite(state, { payload: { sessionKey, writeId, marks, undoMarks } }) {
      const roll = state[sessionKey];
      roll.pendingWrites.push({ writeId, marks });
      if (undoMarks) roll.undoStack.push({ writeId, marks: undoMarks });
      else roll.undoStack.pop();
    },
    commitWrite(state, { payload: { sessionKey, writeId, marks } }) {
      const roll = state[sessionKey];
      Object.assign(roll.savedMarks, indexMarks(marks));
      roll.pendingWrites = omitWrite(roll.pendingWrites, writeId);
    },
    revertWrite(state, { payload: { sessionKey, writeId, marks, undoMarks } }) {
      const roll = state[sessionKey];
      roll.pendingWrites = omitWrite(roll.pendingWrites, writeId);
      if (undoMarks) roll.undoStack = omitWrite(roll.undoStack, writeId);
      else roll.undoStack.push({ writeId, marks });
    },
    clearUndoStack(state, { payload: { sessionKey } }) {
      if (state[sessionKey]) state[sessionKey].undoStack = [];
    },
  },
});

export const { loadMarks, startWrite, commitWrite, revertWrite, clearUndoStack } =
  rollSlice.actions;

const selectRoll = (state, sessionKey) => state.roll[sessionKey] ?? EMPTY_ROLL;

/** Selects each member's latest mark, saved or pending, by member id. */
export const selectMarks = createSelector(selectRoll, (roll) => ({
  ...roll.savedMarks,
  ...indexMarks(roll.pendingWrites.flatMap((write) => write.marks)),
}));

/** Selects the status that each member counts as, presets included, by member id. */
export const selectStatuses = createSelector(selectRoll, selectMarks, (roll, marks) => {
  const statuses = { ...roll.presetStatuses };
  for (const { memberId, status } of Object.values(marks)) {
    if (status !== 'unmarked') statuses[memberId] = status;
  }
  return statuses;
});

export const selectCountsByStatus = createSelector(selectStatuses, (statuses) => {
  const countsByStatus = {};
  for (const status of Object.values(statuses)) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
});

export function selectUnmarkedMemberIds(state, sessionKey) {
  const statuses = selectStatuses(state, sessionKey);
  return Object.keys(statuses).filter((memberId) => statuses[memberId] === 'unmarked');
}

/** Selects the marks that Undo would restore, or undefined when there is nothing to undo. */
export function selectUndoMarks(state, sessionKey) {
  return selectRoll(state, sessionKey).undoStack.at(-1)?.marks;
}

export function selectSavedMarkCount(state, sessionKey) {
  const { savedMarks } = selectRoll(state, sessionKey);
  return Object.values(savedMarks).filter((mark) => mark.status !== 'unmarked').length;
}
