import {CommonActions} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {PlaceSearch} from '../../../components/tracks/PlaceSearch';
import {useBottomPadding} from '../../../components/useBottomPadding';
import type {MapViewHandle} from '../../../contexts/deviceTypes';
import type {Coordinates, MapRegion} from '../../../domain/coordinates';
import {formatCoordinates} from '../../../domain/coordinateText';
import {getBoundingRegion} from '../../../domain/mapRegion';
import type {StackScreenProps} from '../../../navigation/routes';
import {useLocationStore} from '../../../stores/location';
import {spacing} from '../../../theme';
import {LocateButton} from './LocateButton';
import {getPinRegion, PinMap} from '../../../components/trackAdmin/PinMap';

const SURROUNDINGS_DEGREES = 0.2;

function getInitialRegion(position: Coordinates | null): MapRegion {
  const {location} = useLocationStore.getState();
  return position
    ? getPinRegion(position)
    : getBoundingRegion(location ? [location] : [], SURROUNDINGS_DEGREES);
}

export function PickPositionScreen({
  navigation,
  route: {params},
}: StackScreenProps<'PickPosition'>) {
  const {t} = useTranslation();
  const paddingBottom = useBottomPadding();
  const mapRef = useRef<MapViewHandle>(null);
  const [position, setPosition] = useState(params.position);
  const [initialRegion] = useState(() => getInitialRegion(params.position));

  function showPosition({lat, lng}: Coordinates): void {
    Keyboard.dismiss();
    setPosition({lat, lng});
    mapRef.current?.animateToRegion(getPinRegion({lat, lng}));
  }

  function returnPosition(): void {
    navigation.dispatch({
      ...CommonActions.setParams({pickedPosition: position}),
      source: params.formRouteKey,
    });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('trackAdmin.position.title')} leading="close" />
      <View style={styles.map}>
        <PinMap
          ref={mapRef}
          type={params.type}
          position={position}
          initialRegion={initialRegion}
          onPress={setPosition}
        />
        <LocateButton onLocated={showPosition} style={styles.locate} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.search}
          contentContainerStyle={styles.searchContent}>
          <PlaceSearch
            label={t('trackAdmin.position.search')}
            onSelect={showPosition}
          />
        </ScrollView>
      </View>
      <View style={[styles.footer, {paddingBottom}]}>
        <View aria-live="polite">
          <AppText variant="secondaryStrong" align="center">
            {position
              ? formatCoordinates(position)
              : t('trackAdmin.position.noPin')}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {t('trackAdmin.position.pinHint')}
          </AppText>
        </View>
        <Button
          label={t('trackAdmin.position.confirm')}
          disabled={!position}
          onPress={returnPosition}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  search: {flexGrow: 0},
  searchContent: {padding: spacing.lg},
  locate: {position: 'absolute', bottom: spacing.lg, right: spacing.lg},
  footer: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
});
