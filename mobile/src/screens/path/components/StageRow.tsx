import { WEEKS_PER_STAGE } from '@faseela/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PalmArt } from '../../../components/art/PalmArt';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { commonCopy } from '../../../i18n/common';
import { pathCopy } from '../../../i18n/path';
import { spacing } from '../../../theme';
import { StageGround } from '../art/StageGround';
import type { StageRowData } from '../pathLayout';

export const StageRow = memo(function StageRow({
  stageNumber,
  closedWeekCount,
  height,
}: StageRowData & { height: number }): ReactNode {
  const isTextLarge = useIsTextLarge();
  const closedWeeksText = commonCopy.formatFraction(closedWeekCount, WEEKS_PER_STAGE);
  return (
    <View accessible style={[styles.row, { height }]}>
      <StageGround stageNumber={stageNumber} />
      <ListRow
        variant="card"
        leading={!isTextLarge && <PalmArt stageNumber={stageNumber} width={52} />}
        overline={pathCopy.formatStage(stageNumber)}
        title={commonCopy.stageNames[stageNumber]}
        subtitle={isTextLarge ? closedWeeksText : undefined}
        trailing={
          !isTextLarge && (
            <Chip
              tone={closedWeekCount === WEEKS_PER_STAGE ? 'accent' : 'primary'}
              label={closedWeeksText}
            />
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
