import {useWindowDimensions, View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {SkeletonCards} from '../../../components/Skeleton';
import {THUMBNAIL_SIZE} from '../TrackCard';
import {useEmptyState} from '../useEmptyState';

export function EmptyList() {
  const emptyState = useEmptyState();
  const minHeight = useWindowDimensions().height / 2;
  if (!emptyState) {
    return <SkeletonCards count={5} pictureSize={THUMBNAIL_SIZE} />;
  }
  return (
    <View style={{minHeight}}>
      <EmptyState {...emptyState} />
    </View>
  );
}
