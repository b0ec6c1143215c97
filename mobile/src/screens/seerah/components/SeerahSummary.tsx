import type { ReactNode } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { SceneIntro } from '../../../components/SceneIntro';
import { SectionHeader } from '../../../components/SectionHeader';
import { seerahCopy } from '../../../i18n/seerah';
import { MakkahArt } from '../art/MakkahArt';

interface SeerahSummaryProps {
  readCount: number;
  chapterCount: number;
}

export function SeerahSummary({ readCount, chapterCount }: SeerahSummaryProps): ReactNode {
  return (
    <>
      <SceneIntro title={seerahCopy.title} message={seerahCopy.salutation} art={MakkahArt} />
      <SectionHeader
        title={seerahCopy.chapters}
        detail={seerahCopy.formatReadCount(readCount, chapterCount)}
      />
      <ProgressBar label={seerahCopy.chaptersRead} fraction={readCount / chapterCount} />
    </>
  );
}
