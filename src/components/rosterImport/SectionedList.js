import { StyleSheet, View } from 'react-native';
import { RowGroupItem } from '../ui/RowGroup';
import { VirtualList } from '../ui/RowList';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function flattenSections(sections) {
  return sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap((section) => [
      { id: section.id, type: 'title', section },
      ...section.rows.map((_, index) => ({
        id: `${section.id}-${index}`,
        type: section.id,
        section,
        index,
      })),
    ]);
}

function renderItem({ item: { type, section, index } }) {
  if (type === 'title') {
    return (
      <View style={styles.title}>
        <Section title={section.title}>
          {section.hint ? (
            <Text variant="caption" colour="secondary">
              {section.hint}
            </Text>
          ) : null}
        </Section>
      </View>
    );
  }
  return (
    <RowGroupItem isFirst={index === 0} isLast={index === section.rows.length - 1}>
      {section.renderRow(section.rows[index])}
    </RowGroupItem>
  );
}

const getItemType = (item) => item.type;

/**
 * A virtualised list of `sections`, each `{ id, title, hint, rows, renderRow }`, under `children`.
 * A section without rows is not shown.
 */
export function SectionedList({ sections, isDisabled, children }) {
  return (
    <View collapsable={false} style={[styles.list, isDisabled && styles.disabled]}>
      <VirtualList
        data={flattenSections(sections)}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  disabled: { pointerEvents: 'none' },
  header: { gap: 16 },
  title: { paddingTop: 18, paddingBottom: 10 },
});
