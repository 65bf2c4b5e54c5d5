import type {Schemas} from '../api/types';

export interface CoverPalette {
  sky: [top: string, horizon: string];
  sun: string;
  mountains: string;
  hills: string;
  dirt: string;
  ruts: string;
  hasTrees?: boolean;
}

/** Motocross has variants, because imported tracks mostly have that type and no photo. */
export const COVER_PALETTES: Record<Schemas['TrackType'], CoverPalette[]> = {
  motocross: [
    {
      sky: ['#FFB45E', '#FFE9C2'],
      sun: '#FFF6E0',
      mountains: '#D98C63',
      hills: '#B4643F',
      dirt: '#8A4526',
      ruts: '#5E2C16',
    },
    {
      sky: ['#F7CF6B', '#FFF6DA'],
      sun: '#FFFFFF',
      mountains: '#D2A765',
      hills: '#9A9548',
      dirt: '#96602F',
      ruts: '#623B19',
    },
    {
      sky: ['#8FB8DE', '#FFE6C9'],
      sun: '#FFF8EA',
      mountains: '#C79A86',
      hills: '#BC7450',
      dirt: '#93482B',
      ruts: '#612B17',
    },
  ],
  supercross: [
    {
      sky: ['#14245C', '#7A4B93'],
      sun: '#FFD9A0',
      mountains: '#3B3573',
      hills: '#2A2557',
      dirt: '#8C4F3A',
      ruts: '#542B22',
    },
  ],
  enduro: [
    {
      sky: ['#8FD3D0', '#F2FBE9'],
      sun: '#FFFDE8',
      mountains: '#7FB59A',
      hills: '#3F7F5F',
      dirt: '#8D6238',
      ruts: '#5A3B1F',
      hasTrees: true,
    },
  ],
  childrens: [
    {
      sky: ['#5DB6E8', '#DDF4FB'],
      sun: '#FFFFFF',
      mountains: '#8DB9C9',
      hills: '#5E9478',
      dirt: '#B0733F',
      ruts: '#7A4A24',
      hasTrees: true,
    },
  ],
  flat_track: [
    {
      sky: ['#F2796B', '#FFD7A8'],
      sun: '#FFF1D6',
      mountains: '#B8606E',
      hills: '#82415A',
      dirt: '#6B3128',
      ruts: '#431C18',
    },
  ],
};
