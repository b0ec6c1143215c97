import { useNavigation } from '@react-navigation/native';
import type { Week } from '../api/generated';
import type { PracticeGoal } from '../utils/practiceMatching';

/** Returns a function that opens the tool of `goal` at the item that it names. */
export function useOpenPracticeTool(): (
  goal: PracticeGoal,
  week: Week,
  practiceItemId: number,
) => void {
  const navigation = useNavigation();
  return ({ type, refId, targetCount }, week, practiceItemId) => {
    const surahId = Number(refId ?? week.surahIds[0]);
    const weekNumber = Number(refId ?? week.number);
    switch (type) {
      case 'quran':
        return navigation.navigate('Quran', { surahId, practiceItemId });
      case 'recite':
        return navigation.navigate('Recitation', { surahId, practiceItemId });
      case 'prayer':
        return navigation.navigate('Prayer', { practiceItemId });
      case 'tasbih':
        return navigation.navigate('Tasbih', {
          dhikrId: refId ?? undefined,
          targetCount: targetCount ?? undefined,
          practiceItemId,
        });
      case 'dua':
        return refId
          ? navigation.navigate('Dua', { duaId: refId, practiceItemId })
          : navigation.navigate('Duas', { practiceItemId });
      case 'hadith':
        return navigation.navigate('Hadith', { weekNumber, practiceItemId });
      case 'seerah':
        return navigation.navigate('SeerahChapter', { weekNumber, practiceItemId });
      case 'sunnah':
        return navigation.navigate('Sunnah', { practiceItemId });
      case 'custom':
        return;
    }
  };
}
