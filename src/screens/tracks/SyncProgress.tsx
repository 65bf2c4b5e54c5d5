import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FractionBar} from '../../components/FractionBar';
import {spacing} from '../../theme';

interface Props {
  loadedCount: number;
  totalCount: number;
}

export function SyncProgress({loadedCount, totalCount}: Props) {
  const {t} = useTranslation();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('tracks.sync.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={loadedCount}
      style={styles.card}>
      <AppText variant="chip">
        {t('tracks.sync.progress', {loadedCount, totalCount})}
      </AppText>
      <FractionBar fraction={loadedCount / totalCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md},
});
