import { isValidElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { useFontScale } from './LimitedFontScale';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The room that a long word needs at the default text size.
const MIN_TITLE_WIDTH = 104;

/**
 * A row of a RowGroup or RowList: an `icon` square or any `leading` element, a title and subtitle,
 * then a text `value` or any `trailing` element, which wrap when they do not fit, and a `control`,
 * which never wraps. `onPress` makes it a button with a chevron.
 */
export function ListRow({
  icon,
  accent,
  leading,
  title,
  titleWeight,
  subtitle,
  value,
  trailing,
  control,
  isHighlighted,
  hasChevron = true,
  ...props
}) {
  const styles = useStyles();
  const titleWidth = { flexBasis: MIN_TITLE_WIDTH * useFontScale() };
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, isHighlighted && styles.highlighted]} {...props}>
      {icon ? <IconSquare icon={icon} accent={accent} size={34} /> : leading}
      <View style={styles.content}>
        <View style={[styles.titles, titleWidth]}>
          {isValidElement(title) ? title : <Text weight={titleWeight}>{title}</Text>}
          {subtitle ? (
            <Text variant="caption" colour="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value !== undefined && (
          <Text variant="caption" colour="secondary">
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {control}
      {props.onPress && hasChevron && <Icon name="chevron-forward" size={18} colour="secondary" />}
    </Container>
  );
}

const useStyles = createStyleHook(({ accents }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  highlighted: { backgroundColor: accents.blue.background },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  titles: { flexGrow: 1, maxWidth: '100%' },
}));
