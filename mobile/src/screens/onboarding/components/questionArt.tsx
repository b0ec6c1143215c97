import type { CheckInQuestionId } from '@faseela/domain';
import type { ReactNode } from 'react';
import { GateArt } from '../../../components/art/GateArt';
import { LanternArt } from '../../../components/art/LanternArt';
import { OasisArt } from '../../../components/art/OasisArt';
import { PalmArt } from '../../../components/art/PalmArt';
import { QuranStandArt } from '../../../components/art/QuranStandArt';

/** Each drawing is 140 points high. */
export const ART_BY_QUESTION: Record<CheckInQuestionId, ReactNode> = {
  ageGroup: <PalmArt stageNumber={3} width={140} />,
  prayersPerDay: <LanternArt width={140} />,
  arabicReading: <QuranStandArt width={140} />,
  surahsKnown: <GateArt width={165} />,
  duaHabit: <PalmArt stageNumber={2} width={140} />,
  bestTime: <OasisArt width={255} />,
  goal: <PalmArt stageNumber={4} width={140} />,
  difficulty: <LanternArt width={140} />,
};
