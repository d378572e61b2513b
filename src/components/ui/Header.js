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

/**
 * A tab's header starts with its `icon` square; any other starts with Back, or Close if `isModal`.
 * `children` go under the title, or beside it on a phone in landscape.
 */
export function Header({ title, subtitle, icon, accent, isModal, onClose, actions, children }) {
  const { isCompact, isNarrow } = useLayout();
  const isTitleReduced = (isCompact || isNarrow) && title?.length > SHORT_TITLE_LENGTH;
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <View style={[styles.titleRow, isCompact && styles.half]}>
        {icon ? (
          <IconSquare icon={icon} accent={accent} size={40} />
        ) : (
          <CloseButton isModal={isModal} onClose={onClose} />
        )}
        <View style={styles.titles}>
          {title ? (
            <Text variant={isTitleReduced ? 'heading' : 'title'} role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" colour="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children && <View style={[styles.content, isCompact && styles.half]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  compactHeader: { flexDirection: 'row', alignItems: 'center', gap: 24 },
  half: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: HEIGHTS.touchTarget },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: 6 },
  content: { gap: 6 },
});
