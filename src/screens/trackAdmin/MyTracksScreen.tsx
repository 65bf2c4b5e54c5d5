import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useIsOffline} from '../../api/connectivity';
import {useAdministeredTracks} from '../../api/trackAdmin';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {AdministeredTrackCard} from './myTracks/AdministeredTrackCard';
import {QueryList} from '../../components/QueryList';

function TrackCardSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock height={112} />
        <SkeletonBlock width="50%" height={20} />
        <SkeletonBlock height={60} />
        <SkeletonBlock height={44} />
      </Card>
    </Skeleton>
  );
}

export function MyTracksScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useAdministeredTracks();
  return (
    <Screen>
      <ScreenHeader
        title={t('common.tabs.MyTracks')}
        action={
          <Button
            isCompact
            icon="plus"
            label={t('trackAdmin.addTrack')}
            disabled={isOffline}
            onPress={() => navigation.navigate('AddTrack')}
          />
        }
      />
      <QueryList
        query={query}
        getKey={item => item.track.id}
        renderItem={item => <AdministeredTrackCard {...item} />}
        skeleton={<TrackCardSkeleton />}
        offlineDetail={t('trackAdmin.myTracks.offline')}
        empty={{
          icon: 'shovel',
          title: t('trackAdmin.myTracks.emptyTitle'),
          message: t('trackAdmin.myTracks.emptyMessage'),
        }}
      />
    </Screen>
  );
}
