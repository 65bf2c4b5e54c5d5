import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Logo} from '../components/Logo';
import {Screen} from '../components/Screen';

/** Matches the native launch screens, so that the logo does not move. */
export function LaunchScreen() {
  const {t} = useTranslation();
  return (
    <View style={styles.screen}>
      <Screen />
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[StyleSheet.absoluteFill, styles.center]}>
        <Logo size={96} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  center: {alignItems: 'center', justifyContent: 'center'},
});
