import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {SkeletonCards} from '../../../components/Skeleton';
import {spacing} from '../../../theme';
import {THUMBNAIL_SIZE} from '../TrackCard';
import {useEmptyState} from '../useEmptyState';

export function EmptyList() {
  const emptyState = useEmptyState();
  if (!emptyState) {
    return <SkeletonCards count={5} pictureSize={THUMBNAIL_SIZE} />;
  }
  return (
    <View style={styles.container}>
      <EmptyState {...emptyState} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingTop: spacing.xl},
});
