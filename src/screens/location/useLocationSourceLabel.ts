export function useLocationSourceLabel(): string {
  return '';
}
