import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {useBottomPadding} from '../../../components/useBottomPadding';
import {EMPTY_FILTERS, type TrackFilters} from '../../../domain/trackFilters';
import {updateFilters, useFilterStore} from '../../../stores/filters';
import {createStyles} from '../../../theme';
import {useTrackResults} from '../useTrackResults';
import {DistanceSlider} from './DistanceSlider';
import {FilterChips} from './FilterChips';

/** Edits a draft, which the list and the map receive on Apply. */
function FilterForm({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [draft, setDraft] = useState(useFilterStore.getState().filters);
  const {entries, unknownHoursCount} = useTrackResults(draft);

  function updateDraft(changes: Partial<TrackFilters>): void {
    setDraft(current => ({...current, ...changes}));
  }

  function applyDraft(): void {
    updateFilters(draft);
    onClose();
  }

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('tracks.filters.title')}
        </AppText>
        <Button
          variant="text"
          isCompact
          label={t('tracks.filters.clear')}
          onPress={() => setDraft(EMPTY_FILTERS)}
        />
      </View>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        <FilterChips filters={draft} onChange={updateDraft} />
        <DistanceSlider
          maxDistanceKm={draft.maxDistanceKm}
          onChange={maxDistanceKm => updateDraft({maxDistanceKm})}
        />
      </ScrollView>
      <View aria-live="polite" style={[styles.footer, {paddingBottom}]}>
        {unknownHoursCount > 0 && (
          <AppText variant="caption" color="textMuted" align="center">
            {t('tracks.filters.unknownHours', {count: unknownHoursCount})}
          </AppText>
        )}
        <Button
          label={t('tracks.filters.apply', {count: entries.length})}
          onPress={applyDraft}
        />
      </View>
    </>
  );
}

export function FiltersScreen() {
  const {t} = useTranslation();
  return (
    <Sheet label={t('tracks.filters.title')}>
      {closeSheet => <FilterForm onClose={closeSheet} />}
    </Sheet>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  scroller: {flexShrink: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
