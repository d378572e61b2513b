import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { useVirtualWindow } from '../../hooks/virtualWindow';
import { CornerCell, DateCell, NameCell, StatusCell } from './RegisterCells';
import { RegisterLegend } from './RegisterLegend';

const CELL_SIZE = 48;
const NAME_WIDTH = 220;
const MAX_NAME_WIDTH_SHARE = 0.4;
// The least that the header, the dates and the footer take from the window's height.
const MIN_BARS_HEIGHT = 160;

/**
 * Members down and sessions across, opened on the latest. The names sit outside the horizontal
 * scroll view; the dates sit outside both and follow its offset. Only visible cells are mounted.
 */
export function RegisterGrid({ grid }) {
  const styles = useStyles();
  const { formatDate } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  const cellSize = Math.round(CELL_SIZE * textScale);
  const nameWidth = Math.round(Math.min(NAME_WIDTH * textScale, width * MAX_NAME_WIDTH_SHARE));

  const rows = useVirtualWindow({
    items: grid.members,
    itemSize: cellSize,
    viewportSize: height - MIN_BARS_HEIGHT,
  });
  const columns = useVirtualWindow({
    items: grid.sessions,
    itemSize: cellSize,
    viewportSize: width - nameWidth,
    initialIndex: grid.sessions.length,
  });
  const rowExtent = { height: rows.totalSize, paddingTop: rows.offset };
  const columnExtent = { width: columns.totalSize, paddingLeft: columns.offset };
  const dateLabels = columns.visibleItems.map((session) => formatDate(session.date));

  const scrollRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(scrollRef);
  const datesShift = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollOffset.get() }] }));

  return (
    <>
      <View style={[styles.row, styles.header]}>
        <View style={[styles.names, { width: nameWidth }]}>
          <CornerCell grid={grid} />
        </View>
        <View style={styles.dates}>
          <Animated.View style={[styles.row, columnExtent, datesShift]}>
            {columns.visibleItems.map((session) => (
              <DateCell key={session.key} session={session} size={cellSize} />
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        testID="registerRows"
        scrollEventThrottle={16}
        onScroll={(event) => rows.updateScrollOffset(event.nativeEvent.contentOffset.y)}
      >
        <View style={[styles.row, styles.body]}>
          <View style={[styles.names, rowExtent, { width: nameWidth }]}>
            {rows.visibleItems.map((member) => (
              <NameCell key={member.id} member={member} size={cellSize} />
            ))}
          </View>
          <Animated.ScrollView
            ref={scrollRef}
            testID="registerColumns"
            horizontal
            scrollEventThrottle={16}
            onScroll={(event) => columns.updateScrollOffset(event.nativeEvent.contentOffset.x)}
            onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
          >
            <View style={[rowExtent, columnExtent]}>
              {rows.visibleItems.map((member) => (
                <View key={member.id} style={styles.row}>
                  {columns.visibleItems.map((session, index) => (
                    <StatusCell
                      key={session.key}
                      member={member}
                      session={session}
                      dateLabel={dateLabels[index]}
                      size={cellSize}
                    />
                  ))}
                </View>
              ))}
            </View>
          </Animated.ScrollView>
        </View>
        <RegisterLegend />
      </ScrollView>
    </>
  );
}

const useStyles = createStyleHook(({ colours }) => ({
  row: { flexDirection: 'row' },
  header: { borderBottomWidth: 1, borderColor: colours.border },
  body: { backgroundColor: colours.surface },
  names: { borderRightWidth: 1, borderColor: colours.border },
  dates: { flex: 1, overflow: 'hidden' },
}));
