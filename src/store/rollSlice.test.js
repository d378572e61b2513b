import { createStore } from './createStore';
import {
  commitWrite,
  loadMarks,
  revertWrite,
  selectStatuses,
  selectUndoMarks,
  startWrite,
} from './rollSlice';

const sessionKey = 'session';
const MEMBER = { id: 'm1', status: 'unmarked', reason: null, presetStatus: 'unmarked' };

function createWrite(writeId, status) {
  const createMarks = (markStatus) => [{ memberId: MEMBER.id, status: markStatus, reason: null }];
  return { sessionKey, writeId, marks: createMarks(status), undoMarks: createMarks('unmarked') };
}

function reduceActions(actions) {
  const store = createStore();
  for (const action of [loadMarks({ sessionKey, members: [MEMBER] }), ...actions])
    store.dispatch(action);
  return store.getState();
}

const firstWrite = createWrite('w1', 'present');
const secondWrite = createWrite('w2', 'late');

test('keeps a later pending mark when an earlier write fails', () => {
  const state = reduceActions([
    startWrite(firstWrite),
    startWrite(secondWrite),
    revertWrite(firstWrite),
  ]);

  expect(selectStatuses(state, sessionKey)).toEqual({ m1: 'late' });
});

test('reverts a failed write to the last committed mark', () => {
  const state = reduceActions([
    startWrite(firstWrite),
    startWrite(secondWrite),
    commitWrite(firstWrite),
    revertWrite(secondWrite),
  ]);

  expect(selectStatuses(state, sessionKey)).toEqual({ m1: 'present' });
});

test('keeps a pending mark across a reload', () => {
  const state = reduceActions([
    startWrite(firstWrite),
    loadMarks({ sessionKey, members: [MEMBER] }),
  ]);

  expect(selectStatuses(state, sessionKey)).toEqual({ m1: 'present' });
});

test('drops the undo entry of a member who left the roster', () => {
  const state = reduceActions([
    startWrite(firstWrite),
    commitWrite(firstWrite),
    loadMarks({ sessionKey, members: [] }),
  ]);

  expect(selectUndoMarks(state, sessionKey)).toBeUndefined();
});
