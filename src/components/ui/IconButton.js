import { createStyleHook } from '../../hooks/theme';
import { RADII } from '../../theme/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, isPrimary, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={[styles.button, isPrimary && styles.primary]} {...props}>
      <Icon name={icon} size={22} colour={isPrimary ? 'onFill' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  primary: { backgroundColor: colours.primary, borderColor: colours.primary },
}));
