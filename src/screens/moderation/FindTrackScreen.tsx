import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useTrackSearch} from '../../api/moderation';
import type {Schemas} from '../../api/types';
import {Chip} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SearchField} from '../../components/SearchField';
import {useDebouncedText} from '../../components/tracks/useDebouncedText';
import {spacing} from '../../theme';
import {QueryList} from '../../components/QueryList';
import {TrackItemCard} from './TrackItemCard';

type StatusFilter = Schemas['TrackStatus'] | null;

const MAX_QUERY_LENGTH = 100;
const STATUS_FILTERS: StatusFilter[] = [
  null,
  'published',
  'pending',
  'rejected',
  'archived',
];

export function FindTrackScreen() {
  const {t} = useTranslation();
  const [settledText, setSettledText] = useState('');
  const [text, changeText] = useDebouncedText(setSettledText);
  const [status, setStatus] = useState<StatusFilter>(null);
  const query = useTrackSearch(settledText.trim(), status);

  return (
    <Screen>
      <ScreenHeader title={t('moderation.search.title')} leading="back" />
      <View style={styles.search}>
        <SearchField
          label={t('moderation.search.label')}
          value={text}
          onChangeText={changeText}
          maxLength={MAX_QUERY_LENGTH}
        />
      </View>
      <View role="radiogroup" aria-label={t('moderation.search.statusLabel')}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.statuses}>
          {STATUS_FILTERS.map(filter => (
            <Chip
              key={filter}
              role="radio"
              isRaised
              label={
                filter
                  ? t(`common.trackStatuses.${filter}`)
                  : t('moderation.search.anyStatus')
              }
              isSelected={filter === status}
              onPress={() => setStatus(filter)}
            />
          ))}
        </ScrollView>
      </View>
      <QueryList
        query={query}
        getKey={track => track.id}
        renderItem={track => <TrackItemCard track={track} showsStatus />}
        offlineDetail={t('moderation.offline')}
        empty={{
          icon: 'magnify',
          title: t('moderation.search.emptyTitle'),
          message: t('moderation.search.emptyMessage'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg},
  statuses: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
