import {type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {useBottomPadding} from '../../../components/useBottomPadding';
import {useDeviceServices} from '../../../contexts/DeviceServices';
import type {CatalogEntry, TrackSummary} from '../../../domain/catalog';
import {
  type Cluster,
  clusterTracks,
  isSingleSite,
} from '../../../domain/clustering';
import {createStyles, spacing, useTheme} from '../../../theme';
import {EmptyMapBanner} from './EmptyMapBanner';
import {MapCallout} from './MapCallout';
import {useMapCamera} from './useMapCamera';
import {useMapMarkers} from './useMapMarkers';

interface Props {
  entries: CatalogEntry[];
  banners: ReactNode;
}

export function TrackMap({entries, banners}: Props) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const styles = useStyles();
  const {MapView} = useDeviceServices();
  const {width} = useWindowDimensions();
  const bottomInset = useBottomPadding() - spacing.lg;
  const camera = useMapCamera(entries);
  const [selectedIds, setSelectedIds] = useState(new Set<string>());

  const clusters = useMemo(
    () => clusterTracks(entries, camera.region, width),
    [entries, camera.region, width],
  );
  const selectedEntries = useMemo(
    () => entries.filter(({track}) => selectedIds.has(track.id)),
    [entries, selectedIds],
  );
  const markers = useMapMarkers(clusters, selectedIds, openCluster);

  function selectTracks(tracks: TrackSummary[]): void {
    Keyboard.dismiss();
    setSelectedIds(new Set(tracks.map(({id}) => id)));
  }

  function openCluster(cluster: Cluster): void {
    if (isSingleSite(cluster)) {
      selectTracks(cluster.tracks);
      camera.revealPosition(cluster.position);
    } else {
      selectTracks([]);
      camera.zoomToPositions(cluster.tracks);
    }
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={camera.mapRef}
        initialRegion={camera.initialRegion}
        markers={markers}
        isDark={isDark}
        bottomInset={bottomInset}
        onRegionChange={camera.setRegion}
        onPress={() => selectTracks([])}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.banners}>
        {banners}
        {entries.length === 0 && <EmptyMapBanner />}
      </View>
      <View style={[styles.controls, {bottom: bottomInset}]}>
        <IconButton
          isRaised
          icon="crosshairs-gps"
          color="primary"
          label={t('tracks.map.recenter')}
          onPress={camera.recenterMap}
          style={[
            styles.recenter,
            selectedEntries.length === 0 && styles.lowest,
          ]}
        />
        {selectedEntries.length > 0 && (
          <MapCallout
            key={selectedEntries[0].track.id}
            entries={selectedEntries}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, sizes}) => ({
  container: {
    flex: 1,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  banners: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  recenter: {
    alignSelf: 'flex-end',
    width: sizes.control,
    height: sizes.control,
    marginRight: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  lowest: {marginBottom: spacing.lg},
}));
