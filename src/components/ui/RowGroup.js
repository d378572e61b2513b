import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { Card } from './Card';

function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card style={styles.group} {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualised list, drawn so that the rows together look like a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colours.border },
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
