import {clamp} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ScrollScreen} from '../../components/ScrollScreen';
import type {StackScreenProps} from '../../navigation/routes';
import {completeLocationPrompt} from '../../stores/location';
import {createStyles} from '../../theme';
import {RadarIllustration} from './RadarIllustration';
import {useGpsChoice} from './useGpsChoice';

const MIN_ILLUSTRATION_SIZE = 140;
const MAX_ILLUSTRATION_SIZE = 280;
/** The height that the texts and buttons need. */
const RESERVED_HEIGHT = 440;

export function LocationPromptScreen({
  navigation,
}: StackScreenProps<'LocationPrompt'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const illustrationSize = clamp(
    useWindowDimensions().height - RESERVED_HEIGHT,
    MIN_ILLUSTRATION_SIZE,
    MAX_ILLUSTRATION_SIZE,
  );
  const {isLocating, requestLocation} = useGpsChoice({
    onLocated: completeLocationPrompt,
    onProblem: gpsProblem => navigation.navigate('CitySearch', {gpsProblem}),
  });

  return (
    <ScrollScreen
      footer={
        <>
          <Button
            icon="crosshairs-gps"
            label={t('location.useGps')}
            isLoading={isLocating}
            onPress={requestLocation}
          />
          <Button
            variant="text"
            isCompact
            label={t('location.prompt.chooseCity')}
            onPress={() => navigation.navigate('CitySearch')}
          />
        </>
      }>
      <View style={styles.content}>
        <RadarIllustration size={illustrationSize} />
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.title}>
          {t('location.prompt.title')}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.message}>
          {t('location.prompt.message')}
        </AppText>
        <Card style={styles.privacy}>
          <View style={styles.privacyIcon}>
            <Icon name="shield-lock" />
          </View>
          <AppText
            variant="caption"
            color="textMuted"
            style={styles.privacyText}>
            {t('location.prompt.privacy')}
          </AppText>
        </Card>
      </View>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  content: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg},
  title: {alignSelf: 'center', maxWidth: 260},
  message: {alignSelf: 'center', maxWidth: 320},
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  privacyIcon: {
    padding: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceTint,
  },
  privacyText: {flex: 1},
}));
