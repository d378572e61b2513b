import { nanoid } from '@reduxjs/toolkit';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { saveMarks } from '../services/sessions/rolls';
import {
  clearUndoStack,
  commitWrite,
  revertWrite,
  selectCountsByStatus,
  selectMarks,
  selectSavedMarkCount,
  selectStatuses,
  selectUndoMarks,
  selectUnmarkedMemberIds,
  startWrite,
} from '../store/rollSlice';
import { usePlatform, useServiceMutation } from './services';
import { useTranslation } from './translation';

/** Returns one member's `{ status, reason }`, with the exemption preset applied. */
export function useMark(sessionKey, memberId) {
  return useSelector(
    (state) => ({
      status: selectStatuses(state, sessionKey)[memberId] ?? 'unmarked',
      reason: selectMarks(state, sessionKey)[memberId]?.reason ?? null,
    }),
    shallowEqual,
  );
}

export function useCountsByStatus(sessionKey) {
  return useSelector((state) => selectCountsByStatus(state, sessionKey), shallowEqual);
}

export function useCanUndo(sessionKey) {
  return useSelector((state) => selectUndoMarks(state, sessionKey) !== undefined);
}

export function useHasSavedMarks(sessionKey) {
  return useSelector((state) => selectSavedMarkCount(state, sessionKey) > 0);
}

export function useSavedMarkCount(sessionKey) {
  return useSelector((state) => selectSavedMarkCount(state, sessionKey));
}

function createMarkActions({ sessionKey, store, runSaveMarks, platform, t }) {
  const pendingWrites = new Set();
  const selectValue = (selector) => selector(store.getState(), sessionKey);

  // The marks of one action share a status.
  function announceMarks(marks) {
    const statusText = t(`common.status.${selectValue(selectStatuses)[marks[0].memberId]}`);
    const countText = t('common.memberCount', { count: marks.length });
    AccessibilityInfo.announceForAccessibility(
      marks.length === 1 ? statusText : `${countText}, ${statusText}`,
    );
  }

  async function writeMarks(marks, undoMarks) {
    const write = { sessionKey, writeId: nanoid(), marks, undoMarks };
    store.dispatch(startWrite(write));
    platform.haptics.signalSelection().catch(platform.logError);
    announceMarks(marks);

    const pendingWrite = runSaveMarks({ sessionKey, marks });
    pendingWrites.add(pendingWrite);
    const { isSuccess } = await pendingWrite;
    pendingWrites.delete(pendingWrite);
    store.dispatch(isSuccess ? commitWrite(write) : revertWrite(write));
  }

  // Returns no promise, so that a row accepts the next tap while this write is pending.
  function applyMarks(marks) {
    if (marks.length === 0) return;
    const currentMarks = selectValue(selectMarks);
    writeMarks(
      marks,
      marks.map((mark) => currentMarks[mark.memberId]),
    );
  }

  return {
    setMark: (mark) => applyMarks([mark]),
    toggleMember(memberId) {
      const isPresent = selectValue(selectStatuses)[memberId] === 'present';
      applyMarks([
        { memberId, status: isPresent ? 'absent_unjustified' : 'present', reason: null },
      ]);
    },
    markAllPresent() {
      const memberIds = selectValue(selectUnmarkedMemberIds);
      applyMarks(memberIds.map((memberId) => ({ memberId, status: 'present', reason: null })));
    },
    undoLastAction() {
      const marks = selectValue(selectUndoMarks);
      if (marks) writeMarks(marks);
    },
    listUnmarkedMemberIds: () => selectValue(selectUnmarkedMemberIds),
    /** Resolves to whether every pending write succeeded. */
    waitForWrites: async () =>
      (await Promise.all(pendingWrites)).every((result) => result.isSuccess),
  };
}

/** Returns stable actions that update the screen first, then store the marks or revert them. */
export function useMarkActions(sessionKey) {
  const store = useStore();
  const queryClient = useQueryClient();
  const platform = usePlatform();
  const { t } = useTranslation();
  const runSaveMarks = useServiceMutation(saveMarks, {
    shouldRefetch: false,
    fallbackErrorKey: 'roll.errors.markNotSaved',
  });

  const actions = useMemo(
    () => createMarkActions({ sessionKey, store, runSaveMarks, platform, t }),
    [sessionKey, store, runSaveMarks, platform, t],
  );

  useEffect(() => {
    async function leaveRoll() {
      // Undo covers one visit: marks may change elsewhere before the next one.
      store.dispatch(clearUndoStack({ sessionKey }));
      // A write can settle after the previous screen has regained the focus.
      await actions.waitForWrites();
      await queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    }
    return leaveRoll;
  }, [actions, queryClient, store, sessionKey]);

  return actions;
}
