import {useLocationStore} from '../../stores/location';

export function useLocationOnboarding(): 'restoring' | 'required' | 'complete' {
  return useLocationStore(({isRestored, hasAnsweredPrompt}) => {
    if (!isRestored) {
      return 'restoring';
    }
    return hasAnsweredPrompt ? 'complete' : 'required';
  });
}
