import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, themedStyles } from './theme';

/** A ruled surface for fields and text. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.panel, styles.padded, style]} />;
}

/** A ruled surface whose children run edge to edge, with a line between each. */
export function List({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.panel, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.ruled}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.md, gap: SPACE.lg },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
}));
