/**
 * Query options for state that the phone owns. It is read again on each return to the app, and
 * stays cached through Delete all data.
 */
export const DEVICE_STATE_OPTIONS = { staleTime: 0, meta: { isDeviceState: true } };
