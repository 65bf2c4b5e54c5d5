import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {useProfile} from '../../api/profile';
import {Button} from '../../components/Button';
import {spacing} from '../../theme';
import {OfflineHint} from './OfflineHint';

/** Renders nothing for a user who may not edit the track. */
export function EditButton({trackId}: {trackId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {role, administeredTrackIds} = useProfile();

  if (role !== 'platform_admin' && !administeredTrackIds.includes(trackId)) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon="pencil"
        label={t('common.edit')}
        disabled={isOffline}
        onPress={() => navigation.navigate('EditTrack', {trackId})}
      />
      <OfflineHint message={t('trackDetail.editOffline')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
});
