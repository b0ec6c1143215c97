import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { RaisedPressable } from './RaisedPressable';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  /** `card` stands alone; `plain` belongs inside a ListGroup or a sheet. */
  variant?: 'plain' | 'card';
  /** A pressable row is one screen-reader element, so its `trailing` must not be a control. */
  onPress?: () => void;
}

export function ListRow({
  variant = 'plain',
  onPress,
  trailing,
  ...contentProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <RowContent
      {...contentProps}
      trailing={trailing ?? (onPress && <Icon glyph="caret-right" size={16} />)}
    />
  );
  if (!onPress) {
    return variant === 'card' ? <ListGroup>{content}</ListGroup> : content;
  }
  return variant === 'card' ? (
    <RaisedPressable onPress={() => onPress()} borderRadius={radii.card}>
      {content}
    </RaisedPressable>
  ) : (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pressed: { backgroundColor: colors.pathBackground },
}));
