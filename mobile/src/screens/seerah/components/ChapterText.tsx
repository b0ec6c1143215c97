import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SeerahChapter } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { ReflectionCard } from '../../../components/ReflectionCard';
import { Text } from '../../../components/Text';
import { seerahCopy } from '../../../i18n/seerah';
import { spacing } from '../../../theme';
import { calculateReadingMinutes } from '../../../utils/seerahChapters';
import { ChapterScene } from './ChapterScene';

export function ChapterText({ chapter }: { chapter: SeerahChapter }): ReactNode {
  return (
    <View style={styles.container}>
      <ChapterScene chapter={chapter} />
      <Text role="heading" variant="title">
        {chapter.title}
      </Text>
      <View style={styles.details}>
        {chapter.period !== '' && <Chip label={chapter.period} tone="accent" />}
        <Chip
          label={seerahCopy.formatReadingTime(calculateReadingMinutes(chapter))}
          tone="neutral"
        />
      </View>
      {chapter.paragraphs.map((paragraph, index) => (
        <Text key={index} variant="reading">
          {paragraph}
        </Text>
      ))}
      <ReflectionCard title={seerahCopy.question} text={chapter.question} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: -spacing.sm },
});
