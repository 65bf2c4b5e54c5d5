import {useTranslation} from 'react-i18next';

import {SearchField} from '../../components/SearchField';
import {useDebouncedText} from '../../components/tracks/useDebouncedText';
import {setQuery, useFilterStore} from '../../stores/filters';

const MAX_QUERY_LENGTH = 160;

/** Holds the typed text itself, so that a keystroke re-renders nothing else. */
export function TrackSearchField() {
  const {t} = useTranslation();
  const [text, changeText] = useDebouncedText(
    setQuery,
    useFilterStore.getState().query,
  );
  return (
    <SearchField
      label={t('tracks.search')}
      value={text}
      onChangeText={changeText}
      maxLength={MAX_QUERY_LENGTH}
    />
  );
}
