import { joinDetails } from '../utils/text';

/** Lists the filled profile fields of `member` as `{ name, label, text }`, in display order. */
export function listProfileFields({ t, formatDate }, member) {
  const textByField = {
    birthDate: member.birthDate && formatDate(member.birthDate, 'long'),
    sex: member.sex && t(`members.sexes.${member.sex}`),
    phone: member.phone,
    email: member.email,
    address: member.address,
    licenceNo: member.licenceNo,
    category: member.categoryName,
    groups: member.groups.map((group) => group.name).join(', '),
    notes: member.notes,
  };
  return Object.entries(textByField)
    .filter(([, text]) => text)
    .map(([name, text]) => ({ name, label: t(`members.fields.${name}`), text }));
}

/** Returns the activity and reason of an attendance record, and why it is not counted, if so. */
export function describeAttendanceRecord({ t }, { activityName, reason, sessionStatus }) {
  const caveat = sessionStatus !== 'done' && t(`members.history.sessionStatus.${sessionStatus}`);
  return joinDetails(activityName, reason, caveat);
}
