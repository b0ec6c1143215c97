export function PrayerShortcut(): null {
  return null;
}
