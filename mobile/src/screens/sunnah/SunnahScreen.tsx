import type { ReactNode } from 'react';
import { StarShape } from '../../components/art/StarShape';
import { CounterButton } from '../../components/CounterButton';
import { Header } from '../../components/Header';
import { InlineQueryState } from '../../components/InlineQueryState';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { UndoButton } from '../../components/UndoButton';
import { usePracticeHistory } from '../../hooks/api/usePracticeHistory';
import { useEnqueueAction, usePracticeState } from '../../hooks/api/usePracticeState';
import { usePracticeCompletion } from '../../hooks/usePracticeCompletion';
import { useServices, useToday } from '../../hooks/useRuntime';
import { commonCopy } from '../../i18n/common';
import { sunnahCopy } from '../../i18n/sunnah';
import type { ScreenProps } from '../../navigation/types';
import { useTheme, useWidthScale } from '../../theme';
import { SunnahChart } from './components/SunnahChart';
import { SunnahIdeas } from './components/SunnahIdeas';
import { styles } from './SunnahScreen.styles';

export function SunnahScreen({ route }: ScreenProps<'Sunnah'>): ReactNode {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const widthScale = useWidthScale();
  const today = useToday();
  const taps = usePracticeState(state => state.sunnahTaps);
  const historyQuery = usePracticeHistory(state => state.sunnahTaps);
  const enqueueAction = useEnqueueAction();
  const completePractices = usePracticeCompletion(route.params.practiceItemId);
  const todayTaps = taps.filter(tap => tap.date === today);
  const lastTap = todayTaps.at(-1);

  function handleTap(): void {
    enqueueAction({ type: 'sunnah_tap' });
    haptics.playTap();
    completePractices({ type: 'sunnah' });
  }

  return (
    <Screen
      header={<Header title={commonCopy.toolNames.sunnah} />}
      onRefresh={historyQuery.refetch}
    >
      <Prompt title={sunnahCopy.title} hint={sunnahCopy.hint} />
      <StarShape size={280 * widthScale} color={colors.pinkContainer} style={styles.star}>
        <CounterButton
          size={184 * widthScale}
          variant="pink"
          count={todayTaps.length}
          caption={sunnahCopy.today}
          accessibilityLabel={sunnahCopy.formatCounterLabel(todayTaps.length)}
          onPress={handleTap}
        />
      </StarShape>
      <UndoButton
        onUndo={lastTap ? () => enqueueAction({ type: 'sunnah_undo', tapId: lastTap.id }) : null}
        style={styles.undoButton}
      />
      <InlineQueryState
        query={historyQuery}
        skeletonBlocks={[168]}
        errorMessage={sunnahCopy.historyFailed}
      >
        {historyTaps => <SunnahChart taps={historyTaps} today={today} />}
      </InlineQueryState>
      <SunnahIdeas today={today} />
      <PrivacyNote message={sunnahCopy.privacy} />
    </Screen>
  );
}
