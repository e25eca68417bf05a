export function useLineageLiveUpdates(): void {}
