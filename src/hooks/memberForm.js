import { router } from 'expo-router';
import { MEMBER_LIMIT_ERROR } from '../services/subscription/memberLimit';
import { createMember, editMember, findDuplicateMember } from '../services/members/members';
import { createMemberFormSchema } from '../services/schemas/member';
import { formatFullName } from '../utils/text';
import { useToday } from './clock';
import { useConfirmation, useSuccessToast } from './feedback';
import { useSchemaForm } from './forms';
import { useServiceMutation } from './services';
import { useTranslation } from './translation';

const EMPTY_VALUES = {
  firstName: '',
  lastName: '',
  birthDate: null,
  sex: null,
  licenceNo: '',
  phone: '',
  email: '',
  address: '',
  notes: '',
  medicalAlert: '',
  categoryId: null,
  groupIds: [],
  newPhotoBase64: null,
  isPhotoRemoved: false,
};

const isMemberLimit = (error) => error?.code === MEMBER_LIMIT_ERROR;

/** Returns a value for every field of the form: that of `member`, or else the empty one. */
export function toMemberFormValues(member) {
  return Object.fromEntries(
    Object.entries(EMPTY_VALUES).map(([name, emptyValue]) => [name, member[name] ?? emptyValue]),
  );
}

export function useMemberForm(member) {
  return useSchemaForm(createMemberFormSchema(useToday()), toMemberFormValues(member));
}

/** Returns a function that resolves to whether to save `input`, asking first about a duplicate. */
function useDuplicateCheck() {
  const { t, formatDate } = useTranslation();
  const confirm = useConfirmation();
  const findDuplicate = useServiceMutation(findDuplicateMember, { shouldRefetch: false });

  return async (input) => {
    const { isSuccess, data: duplicate } = await findDuplicate(input);
    if (!duplicate) return isSuccess;
    const sentences = [
      duplicate.birthDate
        ? t('members.duplicate.sameBirthDate', { date: formatDate(duplicate.birthDate, 'long') })
        : t('members.duplicate.noBirthDate'),
      duplicate.archived && t('members.duplicate.archived'),
    ];
    return confirm({
      icon: 'people',
      accent: 'amber',
      title: t('members.duplicate.title', { name: formatFullName(duplicate) }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('members.duplicate.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  };
}

/** At the free limit, the returned function opens the Paywall over the form. */
export function useCreateMember() {
  const checkDuplicate = useDuplicateCheck();
  const showSuccess = useSuccessToast();
  const runCreateMember = useServiceMutation(createMember, { isErrorHandled: isMemberLimit });

  return async (values) => {
    if (!(await checkDuplicate(values))) return undefined;
    const result = await runCreateMember(values);
    const params = { name: values.firstName };
    if (result.isSuccess) showSuccess('members.form.added', params);
    if (isMemberLimit(result.error)) router.navigate({ pathname: '/paywall', params });
    return result;
  };
}

export function useEditMember(memberId) {
  const checkDuplicate = useDuplicateCheck();
  const showSuccess = useSuccessToast();
  const runEditMember = useServiceMutation(editMember);

  return async (values) => {
    const input = { ...values, memberId };
    if (!(await checkDuplicate(input))) return undefined;
    const result = await runEditMember(input);
    if (result.isSuccess) showSuccess('members.form.saved');
    return result;
  };
}
