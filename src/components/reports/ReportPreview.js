import { ScrollView, View } from 'react-native';
import { createStyleHook } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

// An empty cell keeps its line height, so that the columns stay aligned.
const NO_BREAK_SPACE = '\u00A0';

/** The first rows of the file, laid out by column so that each is as wide as its content. */
export function ReportPreview({ preview: { header, rows, rowCount } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (rowCount === 0) return <Notice accent="slate" message={t('stats.errors.emptyReport')} />;
  return (
    <>
      <RowGroup>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
          {header.map((heading, columnIndex) => (
            <View key={heading} accessible style={styles.grow}>
              <View style={styles.heading}>
                <Text variant="label" colour="secondary" numberOfLines={1} style={styles.text}>
                  {heading}
                </Text>
              </View>
              {rows.map((row, rowIndex) => (
                <View key={rowIndex} style={styles.cell}>
                  <Text variant="caption" numberOfLines={1} style={styles.text}>
                    {row[columnIndex] ?? NO_BREAK_SPACE}
                  </Text>
                </View>
              ))}
            </View>
          ))}
        </ScrollView>
      </RowGroup>
      <Text variant="caption" colour="secondary" aria-live="polite">
        {rowCount > rows.length
          ? t('stats.report.firstRows', { shown: rows.length, total: rowCount })
          : t('stats.report.rowCount', { count: rowCount })}
      </Text>
    </>
  );
}

const useStyles = createStyleHook(({ colours, accents }) => ({
  grow: { flexGrow: 1 },
  heading: { backgroundColor: accents.slate.background },
  cell: { borderTopWidth: 1, borderColor: colours.border },
  text: { maxWidth: 240, paddingHorizontal: 12, paddingVertical: 9 },
}));
