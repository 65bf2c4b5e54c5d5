import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';
import {Button} from '../Button';

const COLLAPSED_LINE_COUNT = 5;
/** A longer description exceeds COLLAPSED_LINE_COUNT lines on any phone. */
const MAX_UNCOLLAPSED_LENGTH = 400;

export function TrackDescription({description}: {description: string}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = description.length > MAX_UNCOLLAPSED_LENGTH;

  if (description === '') {
    return null;
  }
  return (
    <View>
      <AppText
        variant="secondary"
        color="textMuted"
        numberOfLines={
          isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }>
        {description}
      </AppText>
      {isLong && (
        <Button
          variant="text"
          isCompact
          label={t(
            isExpanded ? 'trackDetail.showLess' : 'trackDetail.readMore',
          )}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start'},
});
