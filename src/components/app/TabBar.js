import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.today', icon: 'today' },
  { routeName: 'members', labelKey: 'common.tabs.members', icon: 'people' },
  { routeName: 'classes', labelKey: 'common.tabs.classes', icon: 'basketball' },
  { routeName: 'stats', labelKey: 'common.tabs.stats', icon: 'stats-chart' },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'settings' },
];

/** The five tabs: a bottom bar on narrow windows and a side rail on wide ones. */
export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const insets = useSafeAreaInsets();
  const barStyle = hasRail
    ? [styles.rail, { paddingTop: insets.top + 12, paddingLeft: insets.left }]
    : [
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];

  return (
    <View role="tablist" style={[styles.surface, barStyle]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const colour = isSelected ? 'link' : 'secondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, hasRail ? styles.railTab : styles.barTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} colour={colour} />
            <Text variant="label" colour={colour} style={styles.label} allowFontScaling={false}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  surface: { backgroundColor: colours.surface, borderColor: colours.border },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1, minHeight: 56 },
  railTab: { width: 88, height: 68, flexShrink: 1 },
  label: { fontSize: 11, letterSpacing: -0.2 },
}));
