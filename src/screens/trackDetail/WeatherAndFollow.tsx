import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {useProfile} from '../../api/profile';
import {useSetFollowing} from '../../api/trackDetail';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {RowGroup} from '../../components/RowGroup';
import {ToggleRow} from '../../components/ToggleRow';
import {showErrorToast} from '../../stores/feedback';
import {createStyles} from '../../theme';

export function WeatherAndFollow({trackId}: {trackId: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const {followedTrackIds} = useProfile();
  const setFollowing = useSetFollowing(trackId);

  return (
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
        subtitle={t(`trackDetail.follow.${isOffline ? 'offline' : 'hint'}`)}
        isOn={
          setFollowing.isPending
            ? setFollowing.variables
            : followedTrackIds.includes(trackId)
        }
        disabled={isOffline}
        onChange={isOn => setFollowing.mutate(isOn, {onError: showErrorToast})}
      />
    </RowGroup>
  );
}

const useStyles = createStyles(({colors}) => ({
  pill: {backgroundColor: colors.surface},
}));
