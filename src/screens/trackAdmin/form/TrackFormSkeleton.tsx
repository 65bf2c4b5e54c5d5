import {Fragment} from 'react';

import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';

const FIELD_HEIGHTS = [50, 80, 120, 180];

export function TrackFormSkeleton() {
  return (
    <Skeleton>
      {FIELD_HEIGHTS.map(height => (
        <Fragment key={height}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={height} />
        </Fragment>
      ))}
    </Skeleton>
  );
}
