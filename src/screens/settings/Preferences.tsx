import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {
  useProfile,
  useUnhideAuthors,
  useUpdateProfile,
} from '../../api/profile';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {showErrorToast} from '../../stores/feedback';
import {useLocationSourceLabel} from '../location/useLocationSourceLabel';
import {NotificationSetting} from './NotificationSetting';

export function Preferences() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const profile = useProfile();
  const update = useUpdateProfile();
  const unhideAuthors = useUnhideAuthors();
  const locationSourceLabel = useLocationSourceLabel();

  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <NotificationSetting />
        <ListRow
          icon="ruler"
          title={t('settings.units')}
          trailing={
            <SegmentedControl
              label={t('settings.units')}
              options={[
                {value: 'km', label: t('settings.kilometres')},
                {value: 'mi', label: t('settings.miles')},
              ]}
              value={
                (update.isPending && update.variables.units) || profile.units
              }
              disabled={isOffline}
              onChange={units =>
                update.mutate({units}, {onError: showErrorToast})
              }
            />
          }
        />
        <ListRow
          icon="map-marker"
          title={t('settings.distancesFrom')}
          value={locationSourceLabel}
          onPress={() => navigation.navigate('CitySearch')}
        />
        {profile.hiddenAuthorCount > 0 && (
          <ListRow
            icon="eye-off"
            title={t('settings.hiddenRatings')}
            subtitle={t('settings.hiddenAuthors', {
              count: profile.hiddenAuthorCount,
            })}
            trailing={
              <Button
                variant="text"
                isCompact
                label={t('settings.showAgain')}
                disabled={isOffline}
                isLoading={unhideAuthors.isPending}
                onPress={() =>
                  unhideAuthors.mutate(undefined, {onError: showErrorToast})
                }
              />
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
