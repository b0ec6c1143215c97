import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PracticeItem } from '../../../api/generated';
import { CheckMark } from '../../../components/CheckMark';
import { IconTile } from '../../../components/IconTile';
import { RaisedPressable } from '../../../components/RaisedPressable';
import { RowContent } from '../../../components/RowContent';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { commonCopy } from '../../../i18n/common';
import { weekCopy } from '../../../i18n/week';
import { radii } from '../../../theme';
import { PRACTICE_ALTERNATIVES, type PracticeGoal } from '../../../utils/practiceMatching';
import { AlternativeButton } from './AlternativeButton';
import { styles } from './PracticeRow.styles';

export interface PracticeHandlers {
  /** Omitted for a week that cannot be changed. */
  onToggle?: (practice: PracticeItem, completed: boolean) => void;
  /** `goal` is the practice itself, or its alternative. */
  onOpenTool?: (practice: PracticeItem, goal: PracticeGoal) => void;
}

interface PracticeRowProps extends PracticeHandlers {
  practice: PracticeItem;
  isCompleted: boolean;
}

export function PracticeRow({
  practice,
  isCompleted,
  onToggle,
  onOpenTool,
}: PracticeRowProps): ReactNode {
  const { type, label, detail, minutes, required } = practice;
  const isTextLarge = useIsTextLarge();
  // A new tick does not collapse the row, which would move the next checkbox during a tap.
  const [wasCompletedAtMount] = useState(isCompleted);
  const isCollapsed = onToggle !== undefined && isCompleted && wasCompletedAtMount;
  const alternative = PRACTICE_ALTERNATIVES[type];
  const subtitleParts = [
    commonCopy.toolNames[type],
    weekCopy.formatMinutes(minutes),
    !required && weekCopy.optional,
  ];
  const toggleCompletion = onToggle && (() => onToggle(practice, !isCompleted));
  const handlePress =
    type === 'custom' ? toggleCompletion : onOpenTool && (() => onOpenTool(practice, practice));

  return (
    <View>
      <RaisedPressable
        onPress={handlePress}
        disabled={!handlePress}
        borderRadius={radii.card}
        style={styles.card}
      >
        <RowContent
          leading={
            !isTextLarge && (
              <View style={styles.icon}>
                <IconTile {...TOOL_APPEARANCE[type]} />
              </View>
            )
          }
          title={label}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
          trailing={<View style={styles.checkboxSpace} />}
        />
        {detail !== '' && !isCollapsed && (
          <Text variant="caption" color="textSecondary" style={styles.detail}>
            {detail}
          </Text>
        )}
      </RaisedPressable>
      {/* Siblings of the card, because a screen reader cannot reach a control inside another. */}
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isCompleted}
        disabled={!toggleCompletion}
        onPress={toggleCompletion}
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressedCheckbox]}
      >
        <CheckMark isChecked={isCompleted} />
      </Pressable>
      {alternative && onToggle && !isCollapsed && (
        <AlternativeButton goal={alternative} onPress={() => onOpenTool?.(practice, alternative)} />
      )}
    </View>
  );
}
