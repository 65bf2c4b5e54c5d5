import type {Schemas} from '../../api/types';
import type {IconName} from '../Icon';

export const TRACK_TYPE_ICONS: Record<Schemas['TrackType'], IconName> = {
  motocross: 'motorbike',
  supercross: 'stadium-variant',
  enduro: 'pine-tree',
  childrens: 'human-child',
  flat_track: 'go-kart-track',
};

export const SERVICE_ICONS: Record<Schemas['Service'], IconName> = {
  showers: 'shower-head',
  bar: 'coffee',
  workshop: 'wrench',
  fuel: 'gas-station',
  photographer: 'camera',
  parking: 'parking',
  bike_hire: 'key-variant',
};

export const TRACK_TYPES = Object.keys(
  TRACK_TYPE_ICONS,
) as Schemas['TrackType'][];
export const SERVICES = Object.keys(SERVICE_ICONS) as Schemas['Service'][];
