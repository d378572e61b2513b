import { StyleSheet, View } from 'react-native';
import { DetailPaneContext, useHardwareBack, useIsScreenFocused } from '../../hooks/navigation';
import { createStyleHook, useLayout } from '../../hooks/theme';
import { ConsumedInset } from './ConsumedInset';
import { Screen } from './Screen';

/**
 * Shows `list` beside `detail`, or beside `placeholder` when there is none. In a narrow window an
 * open detail covers the list; both stay mounted, so rotation loses nothing.
 */
export function SplitView({ list, detail, placeholder, onCloseDetail }) {
  const styles = useStyles();
  const { isSplit } = useLayout();
  const isListCovered = !isSplit && Boolean(detail);
  // Independent of the layout: a handler added on rotation would precede an open sheet's or the lock's.
  useHardwareBack(onCloseDetail, useIsScreenFocused() && Boolean(detail));

  return (
    <View style={styles.panes}>
      {/* Under `display: none`, a FlashList measures its rows as 0 high and mounts them all. */}
      <View
        aria-hidden={isListCovered}
        collapsable={false}
        style={isSplit ? styles.listPane : styles.pane}
      >
        <ConsumedInset edge={isSplit ? 'right' : null}>{list}</ConsumedInset>
      </View>
      {(isSplit || isListCovered) && (
        <View collapsable={false} style={isSplit ? styles.pane : StyleSheet.absoluteFill}>
          <ConsumedInset edge={isSplit ? 'left' : null}>
            <DetailPaneContext value={{ onClose: onCloseDetail, isBesideList: isSplit }}>
              {detail || <Screen>{placeholder}</Screen>}
            </DetailPaneContext>
          </ConsumedInset>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colours.background },
  pane: { flex: 1 },
  listPane: { width: 370, borderRightWidth: 1, borderColor: colours.border },
}));
