import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {sizes, spacing} from '../../theme';

/** The shape of a sheet whose track is not in the catalog yet. */
export function SheetSkeleton({photoHeight}: {photoHeight: number}) {
  return (
    <Skeleton>
      <SkeletonBlock height={photoHeight} />
      <View style={styles.blocks}>
        <SkeletonBlock width="60%" height={28} />
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="30%" height={20} />
        <SkeletonBlock height={sizes.control} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={3 * sizes.row} />
      </View>
    </Skeleton>
  );
}

export function DescriptionSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock />
      <SkeletonBlock width="70%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  blocks: {gap: spacing.lg, padding: spacing.lg},
});
