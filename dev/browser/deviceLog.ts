/** Prints what a phone would have done. The end-to-end tests read these lines. */
export function logDeviceEffect(description: string): void {
  console.info(`[device] ${description}`);
}
