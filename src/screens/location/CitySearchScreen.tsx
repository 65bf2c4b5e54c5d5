import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {PlaceList} from '../../components/tracks/PlaceList';
import {PlaceSearch} from '../../components/tracks/PlaceSearch';
import {useDeviceServices} from '../../contexts/DeviceServices';
import type {Place} from '../../domain/places';
import type {StackScreenProps} from '../../navigation/routes';
import {
  choosePlace,
  completeLocationPrompt,
  useLocationStore,
} from '../../stores/location';
import {useGpsChoice} from './useGpsChoice';

export function CitySearchScreen({
  navigation,
  route,
}: StackScreenProps<'CitySearch'>) {
  const {t} = useTranslation();
  const {links} = useDeviceServices();
  const recentPlaces = useLocationStore(state => state.recentPlaces);
  const isOnboarding = useLocationStore(state => !state.hasAnsweredPrompt);
  const [gpsProblem, setGpsProblem] = useState(route.params?.gpsProblem);
  const {isLocating, requestLocation} = useGpsChoice({
    onLocated: closeScreen,
    onProblem: setGpsProblem,
  });

  function closeScreen(): void {
    if (isOnboarding) {
      completeLocationPrompt();
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function selectPlace(place: Place): void {
    choosePlace(place);
    closeScreen();
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          leading="back"
          title={t('location.city.title')}
          action={
            isOnboarding && (
              <Button
                variant="text"
                isCompact
                label={t('location.city.skip')}
                onPress={closeScreen}
              />
            )
          }
        />
      }>
      <PlaceSearch autoFocus={recentPlaces.length === 0} onSelect={selectPlace}>
        {gpsProblem ? (
          <Banner
            icon="crosshairs-off"
            message={t(`location.problems.${gpsProblem}`)}
            action={
              gpsProblem === 'blocked'
                ? {
                    label: t('location.problems.openSettings'),
                    onPress: links.openSystemSettings,
                  }
                : undefined
            }
          />
        ) : (
          <AppText variant="secondary" color="textMuted">
            {t('location.city.hint')}
          </AppText>
        )}
        <Button
          variant="raised"
          icon="crosshairs-gps"
          label={t('location.useGps')}
          isLoading={isLocating}
          onPress={requestLocation}
        />
        {recentPlaces.length > 0 && (
          <Section title={t('location.city.recent')}>
            <PlaceList
              icon="history"
              places={recentPlaces}
              onSelect={selectPlace}
            />
          </Section>
        )}
      </PlaceSearch>
    </ScrollScreen>
  );
}
