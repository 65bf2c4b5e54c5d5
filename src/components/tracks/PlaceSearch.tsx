import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  formatCoordinates,
  isCoordinateText,
  parseCoordinates,
} from '../../domain/coordinateText';
import type {Place} from '../../domain/places';
import {spacing} from '../../theme';
import {Banner} from '../Banner';
import {ListRow} from '../ListRow';
import {RowGroup} from '../RowGroup';
import {SearchField} from '../SearchField';
import {PlaceResults} from './PlaceResults';
import {useDebouncedText} from './useDebouncedText';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;

interface Props {
  label?: string;
  autoFocus?: boolean;
  onSelect: (place: Place) => void;
  /** Shown in place of the results while there is no query. */
  children?: ReactNode;
}

/**
 * A search field above its results, for use inside a scroll view. Coordinates
 * are parsed on the phone and never sent. A selection clears the field.
 */
export function PlaceSearch({label, autoFocus, onSelect, children}: Props) {
  const {t} = useTranslation();
  const [settledText, setSettledText] = useState('');
  const [text, changeText] = useDebouncedText(setSettledText);
  const query = settledText.trim();
  const position = parseCoordinates(query);

  function selectPlace(place: Place): void {
    changeText('');
    onSelect(place);
  }

  function renderResults(): ReactNode {
    if (position) {
      const place = {...position, label: formatCoordinates(position)};
      return (
        <RowGroup>
          <ListRow
            icon="crosshairs"
            title={t('location.search.coordinates')}
            subtitle={place.label}
            onPress={() => selectPlace(place)}
          />
        </RowGroup>
      );
    }
    if (isCoordinateText(query)) {
      return (
        <Banner
          tone="neutral"
          icon="crosshairs"
          message={t('location.search.coordinatesHint')}
        />
      );
    }
    return query.length < MIN_QUERY_LENGTH ? (
      children
    ) : (
      <PlaceResults query={query} onSelect={selectPlace} />
    );
  }

  return (
    <View style={styles.container}>
      <SearchField
        label={label ?? t('location.search.label')}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        maxLength={MAX_QUERY_LENGTH}
      />
      {renderResults()}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
});
