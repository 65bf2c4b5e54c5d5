import {useState} from 'react';

import {useDeviceServices} from '../../contexts/DeviceServices';
import {chooseGps, type GpsOutcome} from '../../stores/location';

export type GpsProblem = Exclude<GpsOutcome, 'located' | 'superseded'>;

interface Handlers {
  onLocated: () => void;
  onProblem: (problem: GpsProblem) => void;
}

/** Runs "Use my location": the permission request, then the fix. */
export function useGpsChoice({onLocated, onProblem}: Handlers) {
  const {location: provider} = useDeviceServices();
  const [isLocating, setIsLocating] = useState(false);

  async function requestLocation(): Promise<void> {
    setIsLocating(true);
    const outcome = await chooseGps(provider);
    setIsLocating(false);
    if (outcome === 'located') {
      onLocated();
    } else if (outcome !== 'superseded') {
      onProblem(outcome);
    }
  }

  return {isLocating, requestLocation};
}
