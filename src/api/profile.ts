import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {createContext, useContext, useEffect} from 'react';

import {useApi} from './ApiContext';
import {unwrap} from './errors';
import type {Schemas} from './types';

export const PROFILE_QUERY_KEY = ['profile'];

export const ProfileContext = createContext<Schemas['Profile'] | null>(null);

/** The signed-in user. Invalidate PROFILE_QUERY_KEY to reload it. */
export function useProfile(): Schemas['Profile'] {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile requires a ProfileContext value');
  }
  return profile;
}

export function useProfileQuery() {
  const api = useApi();
  const queryClient = useQueryClient();

  // The app offers only what the profile allows, so a 403 means it is outdated.
  useEffect(
    () =>
      api.onForbidden(() =>
        queryClient.invalidateQueries({queryKey: PROFILE_QUERY_KEY}),
      ),
    [api, queryClient],
  );

  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: ({signal}) => unwrap(api.http.GET('/me', {signal})),
    meta: {persist: true},
  });
}

export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ProfileUpdate']) =>
      unwrap(api.http.PATCH('/me', {body})),
    async onSuccess(profile) {
      await queryClient.cancelQueries({queryKey: PROFILE_QUERY_KEY});
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    },
  });
}

export function useUnhideAuthors() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrap(api.http.DELETE('/me/hidden-authors')),
    // The profile and every track's ratings change.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
