import { keepPreviousData } from '@tanstack/react-query';
import { getMemberQuota } from '../services/memberLimit';
import { createMember, listMembers } from '../services/members';
import { useServiceMutation, useServiceQuery } from './services';

export function useMembers(filters) {
  return useServiceQuery('members', listMembers, filters, { placeholderData: keepPreviousData });
}

export function useMemberQuota() {
  return useServiceQuery('memberQuota', getMemberQuota);
}

export function useCreateMember() {
  return useServiceMutation(createMember);
}
