import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Card } from './Card';

/** A card that separates its children with dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
