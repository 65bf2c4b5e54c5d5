import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {useApi} from './ApiContext';
import {unwrap} from './errors';

const PLACES_CACHE_TIME_MS = 60_000;

export function useGeocodeQuery(query: string, isEnabled: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: ['geocode', query],
    queryFn: ({signal}) =>
      unwrap(api.http.GET('/geocode', {params: {query: {q: query}}, signal})),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: PLACES_CACHE_TIME_MS,
    gcTime: PLACES_CACHE_TIME_MS,
  });
}
