import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {spacing} from '../../theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Icon} from '../Icon';

export function VideoUnavailable({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Card isTinted aria-live="polite" style={styles.card}>
      <Icon name="video-off-outline" size={32} color="textMuted" />
      <AppText variant="bodyStrong" align="center">
        {t('trackDetail.video.unavailable')}
      </AppText>
      {isOffline && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('trackDetail.video.offline')}
        </AppText>
      )}
      <Button
        isCompact
        icon="refresh"
        label={t('common.retry')}
        disabled={isOffline}
        onPress={onRetry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl},
});
