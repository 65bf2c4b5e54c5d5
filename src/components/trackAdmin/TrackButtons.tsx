import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import type {Schemas} from '../../api/types';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';

interface Props {
  track: Pick<Schemas['TrackDetail'], 'id' | 'status'>;
}

/** Edit, and Send notice once the track is published. */
export function TrackButtons({track: {id: trackId, status}}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isRejected = status === 'rejected';
  return (
    <ButtonRow>
      {status === 'published' && (
        <Button
          isCompact
          icon="bullhorn"
          label={t('trackAdmin.myTracks.sendNotice')}
          disabled={isOffline}
          onPress={() => navigation.navigate('ComposeNotice', {trackId})}
        />
      )}
      <Button
        variant={isRejected ? 'primary' : 'secondary'}
        isCompact
        icon="pencil"
        label={t(isRejected ? 'trackAdmin.myTracks.resubmit' : 'common.edit')}
        disabled={isOffline}
        onPress={() => navigation.navigate('EditTrack', {trackId})}
      />
    </ButtonRow>
  );
}
