import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { Touchable } from './Touchable';

/** Returns the style of a 3-point accent edge on the `top` or the `left` side. */
export function createEdgeStyle(side, colour) {
  return side === 'top'
    ? { borderTopWidth: 3, borderTopColor: colour }
    : { borderLeftWidth: 3, borderLeftColor: colour };
}

/** An `accent` adds an edge on `edgeSide`, and `isTinted` its background. `onPress` makes it a button. */
export function Card({ accent, edgeSide = 'top', isTinted, style, ...props }) {
  const styles = useStyles();
  const colours = useTheme().accents[accent];
  const Container = props.onPress ? Touchable : View;
  const cardStyle = [
    styles.card,
    colours && createEdgeStyle(edgeSide, colours.edge),
    isTinted && { backgroundColor: colours.background },
    style,
  ];
  return <Container style={cardStyle} {...props} />;
}

const useStyles = createStyleHook(({ colours }) => ({
  card: {
    padding: 14,
    gap: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: `0 1px 2px ${colours.backdrop}0D`,
  },
}));
