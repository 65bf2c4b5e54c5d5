import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {TrackPin} from '../tracks/TrackPin';
import {useDeviceServices} from '../../contexts/DeviceServices';
import type {MapViewProps} from '../../contexts/deviceTypes';
import type {Coordinates, MapRegion} from '../../domain/coordinates';
import {formatCoordinates} from '../../domain/coordinateText';
import {getBoundingRegion} from '../../domain/mapRegion';
import {useTheme} from '../../theme';

const PIN_REGION_DEGREES = 0.015;

interface Props extends Pick<
  MapViewProps,
  'ref' | 'initialRegion' | 'onPress'
> {
  type: Schemas['TrackType'];
  position: Coordinates | null;
}

export function getPinRegion(position: Coordinates): MapRegion {
  return getBoundingRegion([position], PIN_REGION_DEGREES);
}

/** A map with one pin, which fills its parent. */
export function PinMap({type, position, ...mapProps}: Props) {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {MapView} = useDeviceServices();
  const marker = position && {
    key: `${type} ${isDark}`,
    position,
    anchor: 'bottom' as const,
    accessibilityLabel: t('trackAdmin.position.pin'),
    content: <TrackPin type={type} isSelected />,
  };
  return (
    <MapView
      markers={marker ? [marker] : []}
      isDark={isDark}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}

/** Takes no touches, so that the screen around it scrolls. */
export function PinMapPreview({
  type,
  position,
}: Pick<Props, 'type'> & {position: Coordinates}) {
  return (
    <View aria-hidden pointerEvents="none" style={styles.preview}>
      <PinMap
        key={formatCoordinates(position)}
        type={type}
        position={position}
        initialRegion={getPinRegion(position)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {height: 150},
});
