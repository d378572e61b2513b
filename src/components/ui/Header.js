import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailPaneContext, useCloseScreen } from '../../hooks/navigation';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { HEIGHTS } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

// On a small window a longer title takes a smaller size, to stay on one line where it can.
const SHORT_TITLE_LENGTH = 16;

function CloseButton({ isModal, onClose }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  if (useContext(DetailPaneContext)?.isBesideList) return null;
  return (
    <IconButton
      icon={isModal ? 'close' : 'arrow-back'}
      label={t(isModal ? 'common.actions.close' : 'common.actions.back')}
      onPress={onClose ?? closeScreen}
    />
  );
}

function Titles({ title, subtitle }) {
  const { isCompact, isNarrow } = useLayout();
  const isTitleReduced = (isCompact || isNarrow) && title?.length > SHORT_TITLE_LENGTH;
  const lineCount = isCompact ? 1 : 2;
  return (
    <View style={styles.titles}>
      {title ? (
        <Text
          variant={isTitleReduced ? 'heading' : 'title'}
          role="heading"
          numberOfLines={lineCount}
        >
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="caption" colour="secondary" numberOfLines={lineCount}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * A tab's header starts with its `icon` square; any other starts with Back, or Close if `isModal`.
 * `children` go under the title, or between it and the `actions` on a phone in landscape.
 */
export function Header({ title, subtitle, icon, accent, isModal, onClose, actions, children }) {
  const { isCompact } = useLayout();
  // The keys keep both mounted when a rotation swaps them.
  const actionsView = actions && (
    <View key="actions" style={styles.actions}>
      {actions}
    </View>
  );
  const contentView = children && (
    <View key="content" style={isCompact ? styles.compactContent : styles.content}>
      {children}
    </View>
  );
  return (
    <View style={styles.header}>
      {icon ? (
        <IconSquare icon={icon} accent={accent} size={40} />
      ) : (
        <CloseButton isModal={isModal} onClose={onClose} />
      )}
      <Titles title={title} subtitle={subtitle} />
      {isCompact ? [contentView, actionsView] : [actionsView, contentView]}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 10,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: HEIGHTS.touchTarget },
  actions: { flexDirection: 'row', gap: 6 },
  content: { width: '100%' },
  compactContent: { flex: 1.3, marginHorizontal: 12 },
});
