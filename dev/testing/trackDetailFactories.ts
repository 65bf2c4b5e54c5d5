import {uniqueId} from 'lodash-es';

import type {Schemas} from '../../src/api/types';
import {createTrackSummary} from './trackFactories';

export function createTrackDetail(
  overrides: Partial<Schemas['TrackDetail']> = {},
): Schemas['TrackDetail'] {
  return {
    ...createTrackSummary(),
    description: '',
    hoursNote: null,
    photographer: null,
    email: null,
    website: null,
    videoKey: null,
    status: 'published',
    rejectionReason: null,
    version: 1,
    hasAdministrator: true,
    detailsConfirmedAt: null,
    source: null,
    shareUrl: 'https://berm.test/t/track',
    ...overrides,
  };
}

export function createRating(
  overrides: Partial<Schemas['Rating']> = {},
): Schemas['Rating'] {
  const id = uniqueId('rating-');
  return {
    id,
    authorId: `author-of-${id}`,
    authorName: 'Dani',
    stars: 4,
    comment: null,
    hidden: false,
    updatedAt: '2027-01-08T10:00:00Z',
    ...overrides,
  };
}

export function createRatingPage(
  overrides: Partial<Schemas['RatingPage']> = {},
): Schemas['RatingPage'] {
  return {
    items: [],
    nextCursor: null,
    distribution: [0, 0, 0, 0, 0],
    ownRating: null,
    ...overrides,
  };
}
