import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { TranslatedAyah } from '../../../components/quran/TranslatedAyah';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useSurah } from '../../../hooks/api/useSurah';
import { familyCopy } from '../../../i18n/family';
import { TRANSLATIONS } from '../../../i18n/sources';

/** Ibrahim's dua that he and his descendants keep up the prayer. */
const SURAH_ID = 14;
const AYAH_NUMBER = 40;

/** Renders nothing until the surah is cached: the home screen is complete without it. */
export function FamilyDuaCard(): ReactNode {
  const surah = useSurah(SURAH_ID).data;
  const ayah = surah?.ayahs.find(({ number }) => number === AYAH_NUMBER);
  if (!surah || !ayah) {
    return null;
  }
  return (
    <>
      <SectionHeader variant="label" title={familyCopy.dua.title} />
      <Card>
        <TranslatedAyah ayah={ayah} language={surah.language} />
        <Text variant="caption" color="textSecondary" align="center">
          {familyCopy.dua.formatSource(
            SURAH_ID,
            AYAH_NUMBER,
            TRANSLATIONS[surah.language].translator,
          )}
        </Text>
      </Card>
    </>
  );
}
