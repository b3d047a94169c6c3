import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchPointsHistory, fetchProfile, saveContact } from '@/lib/api/account';
import {
  type Contact,
  type PointsEntry,
  pointsEntrySchema,
  type Profile,
  profileSchema,
} from '@domain/account';

import { replaceAccountData, useAccountScope } from './accountQuery';
import { useHistory } from './paging';

export const useProfile = (): UseQueryResult<Profile> =>
  useQuery({
    ...useAccountScope('profile'),
    queryFn: fetchProfile,
    meta: { storedAs: profileSchema },
  });

export const usePointsHistory = (): UseInfiniteQueryResult<PointsEntry[]> =>
  useHistory('points', fetchPointsHistory, pointsEntrySchema);

export const useSaveContact = (): UseMutationResult<void, Error, Contact> =>
  useMutation({ mutationFn: (contact) => replaceAccountData('profile', saveContact(contact)) });
