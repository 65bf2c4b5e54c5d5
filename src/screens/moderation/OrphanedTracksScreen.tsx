import {useTranslation} from 'react-i18next';

import {dismissOrphanFlag, useTrackQueue} from '../../api/moderation';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatAge} from '../../i18n/formatAge';
import type {StackScreenProps} from '../../navigation/routes';
import {useNowMs} from '../../stores/clock';
import {ButtonRow} from '../../components/ButtonRow';
import {QueryList} from '../../components/QueryList';
import {ModerationButton} from './ModerationButton';
import {TrackItemCard} from './TrackItemCard';

export function OrphanedTracksScreen({
  navigation,
}: StackScreenProps<'OrphanedTracks'>) {
  const {t} = useTranslation();
  const nowMs = useNowMs();
  const query = useTrackQueue('orphaned');
  return (
    <Screen>
      <ScreenHeader title={t('moderation.orphaned.title')} leading="back" />
      <QueryList
        query={query}
        getKey={track => track.id}
        renderItem={track => (
          <TrackItemCard track={track}>
            {track.orphanedAt && (
              <AppText variant="secondary" color="textMuted">
                {t('moderation.orphaned.left', {
                  age: formatAge(Date.parse(track.orphanedAt), nowMs),
                })}
              </AppText>
            )}
            <ButtonRow>
              <ModerationButton
                variant="secondary"
                label={t('moderation.orphaned.dismiss')}
                sendRequest={api => dismissOrphanFlag(api, track.id)}
                successMessage={t('moderation.orphaned.dismissed', {
                  name: track.name,
                })}
              />
              <Button
                isCompact
                icon="account-plus"
                label={t('moderation.orphaned.assign')}
                onPress={() =>
                  navigation.navigate('ModerateTrack', {trackId: track.id})
                }
              />
            </ButtonRow>
          </TrackItemCard>
        )}
        offlineDetail={t('moderation.offline')}
        empty={{
          icon: 'account-check',
          title: t('moderation.orphaned.emptyTitle'),
          message: t('moderation.orphaned.emptyMessage'),
        }}
      />
    </Screen>
  );
}
