import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LogoArt } from '../../../components/art/LogoArt';
import { Card } from '../../../components/Card';
import { FadeIn } from '../../../components/FadeIn';
import { RowContent } from '../../../components/RowContent';
import { weekCopy } from '../../../i18n/week';

export function DayFinishedCard({ dayIndex }: { dayIndex: number }): ReactNode {
  return (
    <FadeIn durationMs={400} initialScale={0.85}>
      <Card tone="accent" aria-live="polite" style={styles.card}>
        <RowContent
          leading={<LogoArt width={44} />}
          title={weekCopy.formatDayFinished(dayIndex)}
          subtitle={weekCopy.dayFinishedMessage}
        />
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
