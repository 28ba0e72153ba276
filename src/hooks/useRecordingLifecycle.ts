export function useRecordingLifecycle(): void {}
