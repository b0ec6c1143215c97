export function useLocalNotifications(): void {
  return;
}
