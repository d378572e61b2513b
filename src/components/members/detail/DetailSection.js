import { Children } from 'react';
import { Card } from '../../ui/Card';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** A section of rows, or of `emptyMessage` when `children` has none. */
export function DetailSection({ title, action, emptyMessage, children }) {
  return (
    <Section title={title} action={action}>
      {Children.count(children) > 0 ? (
        <RowGroup>{children}</RowGroup>
      ) : (
        <Card>
          <Text variant="caption" colour="secondary">
            {emptyMessage}
          </Text>
        </Card>
      )}
    </Section>
  );
}
