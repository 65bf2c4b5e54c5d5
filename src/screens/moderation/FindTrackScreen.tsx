import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTrackSearch} from '../../api/moderation';
import type {Schemas} from '../../api/types';
import {ChipBar} from '../../components/ChipBar';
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
      <ChipBar
        label={t('moderation.search.statusLabel')}
        values={STATUS_FILTERS}
        getLabel={filter =>
          t(
            filter
              ? `common.trackStatuses.${filter}`
              : 'moderation.search.anyStatus',
          )
        }
        value={status}
        onChange={setStatus}
      />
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
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
