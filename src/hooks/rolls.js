import { useDispatch } from 'react-redux';
import {
  addMembersToRoll,
  getRoll,
  removeMemberFromRoll,
  resetRoll,
} from '../services/sessions/rolls';
import { clearUndoStack, loadMarks } from '../store/rollSlice';
import { useServiceMutation, useServiceQuery } from './services';

/** Reads a session and its roster, and loads its marks into the store, where rows select them. */
export function useRoll(sessionKey) {
  const dispatch = useDispatch();

  async function loadRoll(context, input) {
    const roll = await getRoll(context, input);
    dispatch(loadMarks({ sessionKey, members: roll.members }));
    return roll;
  }

  return useServiceQuery('roll', loadRoll, { sessionKey });
}

export function useRoster(sessionKey) {
  return useServiceQuery('roster', getRoll, { sessionKey }, { select: (roll) => roll.members });
}

export function useAddMembersToRoll() {
  return useServiceMutation(addMembersToRoll);
}

export function useRemoveMemberFromRoll() {
  return useServiceMutation(removeMemberFromRoll);
}

/** Also empties the undo stack, which would bring some of the cleared marks back. */
export function useResetRoll() {
  const dispatch = useDispatch();
  const runResetRoll = useServiceMutation(resetRoll);
  return (input) => {
    dispatch(clearUndoStack(input));
    return runResetRoll(input);
  };
}
