import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useCloseScreen} from '../components/useCloseScreen';
import {requestConfirmation} from '../stores/feedback';

/**
 * Asks before the user leaves an edited form. Returns the function that closes
 * the screen without asking, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const mayLeave =
      isSaved.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function closeSavedForm() {
    isSaved.current = true;
    closeScreen();
  };
}
