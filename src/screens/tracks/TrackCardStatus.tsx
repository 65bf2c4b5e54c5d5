import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Pill} from '../../components/Pill';
import {RatingSummary} from '../../components/tracks/RatingSummary';
import type {StatusLabel} from '../../components/tracks/statusLabels';
import {StatusPill} from '../../components/tracks/StatusPill';
import type {TrackSummary} from '../../domain/catalog';
import {spacing} from '../../theme';

interface Props {
  track: TrackSummary;
  isPending: boolean;
  statusLabels: StatusLabel[];
}

/** The last row of a card: its pills, then its rating. */
export function TrackCardStatus({track, isPending, statusLabels}: Props) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      {isPending && (
        <Pill
          tone="warning"
          icon="timer-sand"
          label={t('common.trackStatuses.pending')}
        />
      )}
      {statusLabels.map(statusLabel => (
        <StatusPill key={statusLabel.tone} {...statusLabel} />
      ))}
      {!isPending && (
        <View style={statusLabels.length > 0 && styles.trailing}>
          <RatingSummary track={track} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  trailing: {marginLeft: 'auto'},
});
