import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {useOwnClaims} from '../../api/reports';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Section} from '../../components/Section';
import {Touchable} from '../../components/Touchable';
import {useOpenLink} from '../../components/useOpenLink';
import {formatAge} from '../../i18n/formatAge';
import {useNowMs} from '../../stores/clock';
import {sizes} from '../../theme';
import {OfflineHint} from './OfflineHint';
import type {SheetTrack} from './useTrack';

const OPENSTREETMAP_LICENCE_URL = 'https://www.openstreetmap.org/copyright';

function ClaimRow({trackId}: {trackId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {data: claims} = useOwnClaims();

  return claims?.some(claim => claim.trackId === trackId) ? (
    <ListRow
      icon="timer-sand"
      title={t('trackDetail.listing.claimWaiting')}
      subtitle={t('trackDetail.listing.claimWaitingHint')}
    />
  ) : (
    <ListRow
      icon="account-key"
      title={t('trackDetail.claim.title')}
      subtitle={t('trackDetail.listing.unclaimed')}
      disabled={isOffline}
      onPress={() => navigation.navigate('ClaimTrack', {trackId})}
    />
  );
}

/** How far the listing can be trusted, and the ways to correct it. */
export function ListingSection({track}: {track: SheetTrack}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const openLink = useOpenLink();
  const nowMs = useNowMs();

  return (
    <Section title={t('trackDetail.listing.title')} isProminent>
      <RowGroup isTinted>
        {track.detailsConfirmedAt ? (
          <ListRow
            icon="check-decagram"
            title={t('trackDetail.listing.confirmed', {
              age: formatAge(Date.parse(track.detailsConfirmedAt), nowMs),
            })}
            subtitle={t('trackDetail.listing.confirmedHint')}
          />
        ) : null}
        {track.hasAdministrator === false && <ClaimRow trackId={track.id} />}
        <ListRow
          icon="flag"
          title={t('trackDetail.report.trackTitle')}
          subtitle={t('trackDetail.listing.reportHint')}
          disabled={isOffline}
          onPress={() =>
            navigation.navigate('ReportTrack', {trackId: track.id})
          }
        />
      </RowGroup>
      <OfflineHint message={t('trackDetail.listing.offline')} />
      {track.source === 'openstreetmap' && (
        <Touchable
          role="link"
          onPress={() => openLink(OPENSTREETMAP_LICENCE_URL)}
          style={styles.credit}>
          <AppText variant="caption" color="textMuted" align="center">
            {t('trackDetail.listing.credit')}
          </AppText>
        </Touchable>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  credit: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
