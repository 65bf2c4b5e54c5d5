export function useCatalogEffects(): void {}
