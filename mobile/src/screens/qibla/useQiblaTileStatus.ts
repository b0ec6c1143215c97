import { qiblaCopy } from '../../i18n/qibla';
import { prayerSettingsStore } from '../../store/prayerSettingsStore';
import { calculateQiblaBearing } from '../../utils/qiblaBearing';

export function useQiblaTileStatus(): string {
  const location = prayerSettingsStore.useSelector(settings => settings.location);
  return location
    ? qiblaCopy.formatTileStatus(calculateQiblaBearing(location), location.cityName)
    : qiblaCopy.tilePrompt;
}
