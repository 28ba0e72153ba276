export function useReminderLifecycle(): void {}
