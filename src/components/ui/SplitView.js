import { View } from 'react-native';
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
  useHardwareBack(onCloseDetail, useIsScreenFocused() && isListCovered);

  return (
    <View style={styles.panes}>
      <View style={[isSplit ? styles.listPane : styles.pane, isListCovered && styles.hidden]}>
        <ConsumedInset edge={isSplit ? 'right' : null}>{list}</ConsumedInset>
      </View>
      {(isSplit || isListCovered) && (
        <View style={styles.pane}>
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
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { width: 370, borderRightWidth: 1, borderColor: colours.border },
  hidden: { display: 'none' },
}));
