/** Returns cancelled, readOnly, correcting, future or open. */
export function getRollMode(session, { isCorrecting, today }) {
  if (session.status === 'cancelled') return 'cancelled';
  if (session.status === 'done') return isCorrecting ? 'correcting' : 'readOnly';
  return session.date > today ? 'future' : 'open';
}

export function isRollEditable(mode) {
  return mode !== 'cancelled' && mode !== 'readOnly';
}

/** False for a deleted class, which a reset would leave with a roll to take. */
export function canResetRoll({ status, slotDeletedAt }, markCount) {
  const isStarted = markCount > 0 || status === 'done';
  return isStarted && status !== 'cancelled' && slotDeletedAt === null;
}

/** Returns the status that Clear stores. A finished roll computes no preset, so it stores one. */
export function getClearedStatus(session, member) {
  return session.status === 'done' && member.exemption?.scope === 'full' ? 'exempt' : 'unmarked';
}
