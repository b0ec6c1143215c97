import { PROGRAMME_WEEK_COUNT } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GateArt } from '../../../components/art/GateArt';
import { ProgressBar } from '../../../components/ProgressBar';
import { SceneIntro } from '../../../components/SceneIntro';
import { programmeCopy } from '../../../i18n/programme';
import { spacing, useTheme } from '../../../theme';

interface PublicationCardProps {
  publishedCount: number;
  draftCount: number;
}

export function PublicationCard({ publishedCount, draftCount }: PublicationCardProps): ReactNode {
  const { isDark } = useTheme();
  return (
    <SceneIntro
      title={programmeCopy.formatPublishedCount(publishedCount)}
      message={
        draftCount > 0 ? programmeCopy.formatDraftCount(draftCount) : programmeCopy.allPublished
      }
      art={GateArt}
    >
      <ProgressBar
        label={programmeCopy.published}
        fraction={publishedCount / PROGRAMME_WEEK_COUNT}
        trackColor={isDark ? 'background' : 'surface'}
        style={styles.progress}
      />
    </SceneIntro>
  );
}

const styles = StyleSheet.create({
  progress: { maxWidth: 160, marginTop: spacing.xs },
});
