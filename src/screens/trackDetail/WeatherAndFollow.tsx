import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {useProfile} from '../../api/profile';
import {useSetFollowing} from '../../api/trackDetail';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {RowGroup} from '../../components/RowGroup';
import {ToggleRow} from '../../components/ToggleRow';
import {useNotificationPermission} from '../../components/useNotificationPermission';
import {showErrorToast} from '../../stores/feedback';
import {createStyles} from '../../theme';
import {OfflineHint} from './OfflineHint';

export function WeatherAndFollow({trackId}: {trackId: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const {followedTrackIds, notificationsEnabled} = useProfile();
  const setFollowing = useSetFollowing(trackId);
  const permission = useNotificationPermission();

  function changeFollowing(isOn: boolean): void {
    setFollowing.mutate(isOn, {onError: showErrorToast});
    if (isOn && notificationsEnabled && permission.state === 'denied') {
      permission.requestPermission();
    }
  }

  return (
    <View style={styles.container}>
      <RowGroup isTinted>
        <ListRow
          icon="weather-partly-cloudy"
          title={t('trackDetail.weather')}
          trailing={
            <Pill label={t('trackDetail.comingSoon')} style={styles.pill} />
          }
        />
        <ToggleRow
          icon="bell-ring"
          title={t('trackDetail.follow.title')}
          subtitle={t('trackDetail.follow.hint')}
          isOn={
            setFollowing.isPending
              ? setFollowing.variables
              : followedTrackIds.includes(trackId)
          }
          disabled={isOffline}
          onChange={changeFollowing}
        />
      </RowGroup>
      <OfflineHint message={t('trackDetail.follow.offline')} />
    </View>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  container: {gap: spacing.sm},
  pill: {backgroundColor: colors.surface},
}));
