import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {useProfile} from '../../api/profile';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {radii, spacing} from '../../theme';

export function AccountSummary() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {displayName, email} = useProfile();
  const isOffline = useIsOffline();
  return (
    <View style={styles.row}>
      <Avatar name={displayName} isLarge />
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText
          variant="secondary"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}>
          {email}
        </AppText>
      </View>
      <Button
        isCompact
        label={t('common.edit')}
        aria-label={t('settings.editDetails')}
        disabled={isOffline}
        onPress={() => navigation.navigate('PersonalDetails')}
        style={styles.pillButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  pillButton: {paddingHorizontal: spacing.lg, borderRadius: radii.round},
});
