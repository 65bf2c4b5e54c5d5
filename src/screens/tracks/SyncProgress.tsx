import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {createStyles} from '../../theme';

interface Props {
  loadedCount: number;
  totalCount: number;
}

export function SyncProgress({loadedCount, totalCount}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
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
      <View style={styles.bar}>
        <View
          style={[styles.fill, {width: `${(100 * loadedCount) / totalCount}%`}]}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md},
  bar: {borderRadius: radii.round, backgroundColor: colors.divider},
  fill: {height: 6, borderRadius: radii.round, backgroundColor: colors.primary},
}));
