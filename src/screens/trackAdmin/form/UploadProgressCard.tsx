import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FractionBar} from '../../../components/FractionBar';
import {spacing} from '../../../theme';
import type {UploadProgress} from './useMediaSave';

interface Props extends UploadProgress {
  onCancel: () => void;
}

export function UploadProgressCard({kind, percent, onCancel}: Props) {
  const {t} = useTranslation();
  const isSending = percent < 100;
  const label = t(
    `trackAdmin.media.${kind}.${isSending ? 'uploading' : 'processing'}`,
  );
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}>
        <AppText variant="secondaryStrong">
          {isSending ? `${label} · ${percent}%` : label}
        </AppText>
        <FractionBar fraction={percent / 100} />
      </View>
      <Button
        variant="text"
        isCompact
        label={t('common.cancel')}
        aria-label={t('trackAdmin.media.cancel')}
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  progress: {flex: 1, gap: spacing.sm},
});
