import {useIsFocused} from '@react-navigation/native';
import {type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {cancelConfirmation, useFeedbackStore} from '../stores/feedback';
import {ConfirmationDialog} from './ConfirmationDialog';
import {ToastMessage} from './ToastMessage';

/**
 * Draws the toast and the dialog over the focused screen. Every screen has its
 * own layer, because iOS presents modal screens above the app's root view.
 */
function FeedbackLayer({children}: {children: ReactNode}) {
  const isFocused = useIsFocused();
  const {toast, confirmation} = useFeedbackStore();

  // A link or a notification can open another screen while a dialog is shown.
  useEffect(() => (isFocused ? cancelConfirmation : undefined), [isFocused]);

  return (
    <View style={styles.layer}>
      <View
        aria-hidden={!isFocused || confirmation !== null}
        style={styles.layer}>
        {children}
      </View>
      {isFocused && toast && <ToastMessage toast={toast} />}
      {isFocused && confirmation && <ConfirmationDialog {...confirmation} />}
    </View>
  );
}

/** A stack navigator's `screenLayout`. */
export function renderScreenLayout({children}: {children: ReactNode}) {
  return <FeedbackLayer>{children}</FeedbackLayer>;
}

const styles = StyleSheet.create({
  layer: {flex: 1, zIndex: 0},
});
