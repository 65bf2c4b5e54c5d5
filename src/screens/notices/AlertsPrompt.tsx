import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import {useProfile} from '../../api/profile';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {useNotificationPermission} from '../../components/useNotificationPermission';
import {storage} from '../../storage';
import {spacing} from '../../theme';

/** Like the permission, the answer belongs to the phone and not the account. */
const usePromptStore = create<{isAnswered: boolean}>()(
  persist((): {isAnswered: boolean} => ({isAnswered: false}), {
    name: 'installation/alertsPrompt',
    storage: createJSONStorage(() => storage),
  }),
);

function dismissPrompt(): void {
  usePromptStore.setState({isAnswered: true});
}

/** Explains alerts once, before the system prompt. Settings offers them later. */
export function AlertsPrompt() {
  const {t} = useTranslation();
  const {notificationsEnabled} = useProfile();
  const {state, requestPermission} = useNotificationPermission();
  const {isAnswered} = usePromptStore();

  if (isAnswered || !notificationsEnabled || state !== 'denied') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name="bell-ring" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {t('notices.inbox.alertsTitle')}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t('notices.inbox.alertsMessage')}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('notices.inbox.alertsAccept')}
          onPress={() => requestPermission().then(dismissPrompt)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('notices.notNow')}
          onPress={dismissPrompt}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md},
  row: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1, gap: 2},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
