/** `undetermined` means that the system prompt can still be shown. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';
