// A slot's session has no id until it is stored, so screens identify sessions by key:
// `<slotId>_<date>` for a slot's session and the session id for a one-off.

export function getSessionKey({ id, slotId, date }) {
  return slotId ? `${slotId}_${date}` : id;
}

/** Returns `{ slotId, date }` for a slot's session and `{ id }` for a one-off. */
export function parseSessionKey(sessionKey) {
  const [id, date] = sessionKey.split('_');
  return date ? { slotId: id, date } : { id };
}
