import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Schemas} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {formatAge} from '../../i18n/formatAge';
import {useNowMs} from '../../stores/clock';
import {spacing} from '../../theme';

interface Props {
  person: Schemas['UserContact'];
  /** When the person submitted the item, as an ISO 8601 time. */
  submittedAt?: string;
  trailing?: ReactNode;
}

export function PersonRow({person, submittedAt, trailing}: Props) {
  const nowMs = useNowMs();
  return (
    <View style={styles.row}>
      <Avatar name={person.displayName} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="secondaryStrong" style={styles.texts}>
            {person.displayName}
          </AppText>
          {submittedAt !== undefined && (
            <AppText variant="caption" color="textMuted">
              {formatAge(Date.parse(submittedAt), nowMs)}
            </AppText>
          )}
        </View>
        <AppText selectable variant="caption" color="textMuted">
          {person.email}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  nameRow: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  texts: {flex: 1},
});
