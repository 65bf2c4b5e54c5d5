import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useIsOffline} from '../../api/connectivity';
import {useProfile, useUpdateProfile} from '../../api/profile';
import {Banner} from '../../components/Banner';
import {ToggleRow} from '../../components/ToggleRow';
import {useNotificationPermission} from '../../components/useNotificationPermission';
import {showErrorToast} from '../../stores/feedback';
import {spacing} from '../../theme';

export function NotificationSetting() {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const profile = useProfile();
  const update = useUpdateProfile();
  const {state, requestPermission} = useNotificationPermission();
  const isOn = update.isPending
    ? update.variables.notificationsEnabled === true
    : profile.notificationsEnabled;

  return (
    <>
      <ToggleRow
        icon="bell"
        title={t('settings.notifications')}
        subtitle={isOn ? undefined : t('settings.notificationsOff')}
        isOn={isOn}
        disabled={isOffline}
        onChange={notificationsEnabled =>
          update.mutate({notificationsEnabled}, {onError: showErrorToast})
        }
      />
      {isOn && (state === 'denied' || state === 'blocked') && (
        <Banner
          message={t(`settings.permission.${state}`)}
          detail={t('settings.inboxStillFills')}
          action={{
            label: t(`settings.permissionAction.${state}`),
            onPress: requestPermission,
          }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: 0, paddingHorizontal: spacing.lg},
});
