import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useTrackQueue} from '../../../api/moderation';
import {CountBadge} from '../../../components/CountBadge';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {QueryList} from '../../../components/QueryList';
import {ReviewButtons} from '../decisionButtons';
import {PersonRow} from '../PersonRow';
import {TrackItemCard} from '../TrackItemCard';

export function PendingTrackList({orphanedCount}: {orphanedCount: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useTrackQueue('pending');
  return (
    <QueryList
      query={query}
      getKey={track => track.id}
      header={
        <RowGroup>
          <ListRow
            icon="account-off"
            title={t('moderation.orphaned.title')}
            trailing={
              <>
                <CountBadge count={orphanedCount} />
                <Icon name="chevron-right" color="textMuted" />
              </>
            }
            onPress={() => navigation.navigate('OrphanedTracks')}
          />
        </RowGroup>
      }
      renderItem={track => (
        <TrackItemCard track={track}>
          {track.administrators.map(person => (
            <PersonRow
              key={person.id}
              person={person}
              submittedAt={track.updatedAt}
            />
          ))}
          <ReviewButtons track={track} rejectVariant="secondary" />
        </TrackItemCard>
      )}
      offlineDetail={t('moderation.offline')}
      empty={{
        icon: 'flag-checkered',
        title: t('moderation.pending.emptyTitle'),
        message: t('moderation.pending.emptyMessage'),
      }}
    />
  );
}
