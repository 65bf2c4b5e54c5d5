import {StackActions, useNavigation, useRoute} from '@react-navigation/native';

/**
 * Returns the function that removes this stack screen, or does nothing once it
 * is gone. `goBack` would remove whichever screen is on top when it is called.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const route = useRoute();
  return function closeScreen() {
    const state = navigation.getState();
    if (state?.routes.some(({key}) => key === route.key)) {
      navigation.dispatch({
        ...StackActions.pop(),
        source: route.key,
        target: state.key,
      });
    }
  };
}
