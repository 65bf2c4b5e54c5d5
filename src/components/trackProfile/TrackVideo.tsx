import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useApi} from '../../api/ApiContext';
import {useIsOffline} from '../../api/connectivity';
import {getMediaUrl, getThumbnailUrl} from '../../api/mediaUrls';
import {useDeviceServices} from '../../contexts/DeviceServices';
import {createStyles} from '../../theme';
import {Icon} from '../Icon';
import {Section} from '../Section';
import {Touchable} from '../Touchable';
import {buildPlayerHtml, PLAYBACK_FAILED_MESSAGE} from './playerHtml';
import {VideoUnavailable} from './VideoUnavailable';

/** Shows the poster until it is pressed, so that opening a track loads no video. */
function VideoPlayer({videoKey}: {videoKey: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {baseUrl} = useApi();
  const {CachedImage, VideoView} = useDeviceServices();
  const isOffline = useIsOffline();
  const [state, setState] = useState<'idle' | 'playing' | 'failed'>('idle');
  const posterUrl = getThumbnailUrl(baseUrl, videoKey);

  // Playback stops when another screen covers this one.
  useFocusEffect(useCallback(() => () => setState('idle'), []));

  if (state === 'playing') {
    return (
      <VideoView
        html={buildPlayerHtml({
          videoUrl: getMediaUrl(baseUrl, videoKey),
          posterUrl,
          label: t('trackDetail.video.title'),
        })}
        baseUrl={baseUrl}
        onMessage={message =>
          message === PLAYBACK_FAILED_MESSAGE && setState('failed')
        }
        onError={() => setState('failed')}
        style={styles.frame}
      />
    );
  }
  if (state === 'failed' || isOffline) {
    return <VideoUnavailable onRetry={() => setState('playing')} />;
  }
  return (
    <Touchable
      aria-label={t('trackDetail.video.play')}
      onPress={() => setState('playing')}
      style={[styles.frame, styles.poster]}>
      <CachedImage uri={posterUrl} style={StyleSheet.absoluteFill} />
      <View style={styles.playDisc}>
        <Icon name="play" size={32} color="brand" />
      </View>
    </Touchable>
  );
}

export function TrackVideo({videoKey}: {videoKey: string | null}) {
  const {t} = useTranslation();
  if (videoKey === null) {
    return null;
  }
  return (
    <Section title={t('trackDetail.video.title')} isProminent>
      <VideoPlayer key={videoKey} videoKey={videoKey} />
    </Section>
  );
}

const useStyles = createStyles(({colors, radii, shadows, spacing}) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
  },
  poster: {alignItems: 'center', justifyContent: 'center'},
  playDisc: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    ...shadows.floating,
  },
}));
