export function useLocationOnboarding(): 'restoring' | 'required' | 'complete' {
  return 'complete';
}
