export function useNotificationDelivery(): void {
  return;
}
