import { qiblaCopy } from '../../i18n/qibla';
import { locationStore } from '../../store/locationStore';
import { calculateQiblaBearing } from '../../utils/qiblaBearing';

export function useQiblaTileStatus(): string {
  const location = locationStore.useSelector(state => state.location);
  return location
    ? qiblaCopy.formatTileStatus(calculateQiblaBearing(location), location.cityName)
    : qiblaCopy.tilePrompt;
}
