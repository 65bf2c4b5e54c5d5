import {uniqBy} from 'lodash-es';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {LocationProvider, PermissionState} from '../contexts/deviceTypes';
import type {Coordinates} from '../domain/coordinates';
import {MS_PER_MINUTE} from '../domain/localTime';
import type {Place} from '../domain/places';
import {ACCOUNT_KEY_PREFIX} from '../storage';
import {orderedStorage} from './orderedStorage';
import {onSignOut} from './session';

export const MAX_FIX_AGE_MS = 10 * MS_PER_MINUTE;
const MAX_RECENT_PLACE_COUNT = 5;

/** The point that distances are measured from. It never leaves the phone. */
interface LocationContext extends Coordinates {
  source: 'gps' | 'manual';
  label: string | null;
  fixedAt: number;
}

interface LocationState {
  location: LocationContext | null;
  recentPlaces: Place[];
  hasAnsweredPrompt: boolean;
  gpsStatus: 'idle' | 'locating' | 'timedOut';
  isRestored: boolean;
}

const INITIAL_STATE: LocationState = {
  location: null,
  recentPlaces: [],
  hasAnsweredPrompt: false,
  gpsStatus: 'idle',
  isRestored: false,
};

export const useLocationStore = create<LocationState>()(
  persist(() => INITIAL_STATE, {
    name: `${ACCOUNT_KEY_PREFIX}location`,
    storage: createJSONStorage(() => orderedStorage),
    partialize: ({location, recentPlaces, hasAnsweredPrompt}) => ({
      location,
      recentPlaces,
      hasAnsweredPrompt,
    }),
    // The callback also runs when the stored value is unreadable.
    onRehydrateStorage: () => (): void => {
      useLocationStore.setState({isRestored: true});
    },
  }),
);

const {getState, setState} = useLocationStore;

/** Increasing this discards the answer of a GPS request that is under way. */
let latestRequestId = 0;

onSignOut(() => {
  latestRequestId++;
  setState({...INITIAL_STATE, isRestored: true});
  // Follows the writes that are still queued.
  useLocationStore.persist.clearStorage();
});

/** `superseded`: the rider chose a place, or signed out, during the request. */
export type GpsOutcome =
  Exclude<PermissionState, 'granted'> | 'located' | 'timedOut' | 'superseded';

/** A timeout keeps the previous location. */
async function requestFix(provider: LocationProvider): Promise<GpsOutcome> {
  const requestId = ++latestRequestId;
  setState({gpsStatus: 'locating'});
  const position = await provider.getCurrentPosition();
  if (requestId !== latestRequestId) {
    return 'superseded';
  }
  if (!position) {
    setState({gpsStatus: 'timedOut'});
    return 'timedOut';
  }
  setState({
    location: {...position, source: 'gps', label: null, fixedAt: Date.now()},
    gpsStatus: 'idle',
  });
  return 'located';
}

/** Asks for permission, then switches to the phone's position. */
export async function chooseGps(
  provider: LocationProvider,
): Promise<GpsOutcome> {
  const permission = await provider.requestPermission();
  return permission === 'granted' ? requestFix(provider) : permission;
}

export function choosePlace(place: Place): void {
  latestRequestId++;
  setState(({recentPlaces}) => ({
    location: {...place, source: 'manual', fixedAt: Date.now()},
    recentPlaces: uniqBy([place, ...recentPlaces], 'label').slice(
      0,
      MAX_RECENT_PLACE_COUNT,
    ),
    gpsStatus: 'idle',
  }));
}

export function completeLocationPrompt(): void {
  setState({hasAnsweredPrompt: true});
}

/**
 * Replaces a GPS fix that is at least `maxAgeMs` old, without prompting. It
 * keeps a chosen place, and drops the fix if the permission was withdrawn.
 */
export async function refreshLocation(
  provider: LocationProvider,
  maxAgeMs = 0,
): Promise<void> {
  const permission = await provider.checkPermission();
  const {location, hasAnsweredPrompt, gpsStatus} = getState();
  if (
    !hasAnsweredPrompt ||
    location?.source === 'manual' ||
    gpsStatus === 'locating'
  ) {
    return;
  }
  if (permission !== 'granted') {
    setState({location: null, gpsStatus: 'idle'});
  } else if (!location || Math.abs(Date.now() - location.fixedAt) >= maxAgeMs) {
    await requestFix(provider);
  }
}
