import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useApi} from '../../api/ApiContext';
import {useIsOffline} from '../../api/connectivity';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {RowGroup} from '../../components/RowGroup';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {requestConfirmation} from '../../stores/feedback';
import {signOut} from '../../stores/session';
import {AccountSummary} from './AccountSummary';
import {Preferences} from './Preferences';

export function SettingsScreen() {
  const {t} = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) {
      await signOut(api);
    }
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('common.tabs.Settings')} />}>
      <OfflineBanner detail={t('settings.offline')} />
      <AccountSummary />
      <Preferences />
      <RowGroup>
        <ListRow
          icon="map-marker-plus"
          title={t('settings.addTrack')}
          subtitle={t('settings.addTrackHint')}
          disabled={isOffline}
          onPress={() => navigation.navigate('AddTrack')}
        />
      </RowGroup>
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow
            icon="lock"
            title={t('settings.changePassword')}
            disabled={isOffline}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="file-document"
            title={t('settings.legal')}
            onPress={() => navigation.navigate('Legal')}
          />
          <ListRow
            icon="earth"
            title={t('settings.credits')}
            onPress={() => navigation.navigate('Credits')}
          />
          <ListRow
            icon="logout"
            title={t('settings.signOut')}
            trailing={null}
            onPress={confirmSignOut}
          />
        </RowGroup>
      </Section>
      <Button
        variant="dangerText"
        isCompact
        label={t('settings.deleteAccount')}
        disabled={isOffline}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ScrollScreen>
  );
}
