import type { ReactNode } from 'react';
import { QuranStandArt } from '../../components/art/QuranStandArt';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { SceneIntro } from '../../components/SceneIntro';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { creditsCopy } from '../../i18n/credits';
import { COLLECTION_NAMES, TRANSLATIONS } from '../../i18n/sources';
import { BulletCard } from './components/BulletCard';
import { CreditSection } from './components/CreditSection';

export function CreditsScreen(): ReactNode {
  const translatorCredits = Object.values(TRANSLATIONS).map(({ translator, languageName }) => ({
    title: translator,
    subtitle: languageName,
  }));
  return (
    <Screen header={<Header title={creditsCopy.title} />}>
      <SceneIntro {...creditsCopy.intro} art={QuranStandArt} />
      <Notice message={creditsCopy.modelWritten} />
      <CreditSection title={creditsCopy.quranSection} credits={creditsCopy.quran} />
      <CreditSection title={creditsCopy.translatorsSection} credits={translatorCredits} />
      <SectionHeader variant="label" title={creditsCopy.hadithSection} />
      <BulletCard
        icon="scroll"
        tone="orange"
        title={creditsCopy.hadithTitle}
        items={Object.values(COLLECTION_NAMES)}
      />
      <CreditSection title={creditsCopy.calculationsSection} credits={creditsCopy.calculations} />
      <CreditSection title={creditsCopy.designSection} credits={creditsCopy.design} />
    </Screen>
  );
}
