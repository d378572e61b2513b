import { useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/announcement';
import { useTranslation } from '../../hooks/translation';
import { Columns } from '../ui/Columns';
import { ScrollToViewContext } from '../ui/ScrollBody';
import { Text } from '../ui/Text';

/**
 * A control with its label above and its validation `error` below. A picker cannot take the focus,
 * so it gives the form this `ref`, whose `focus` scrolls the field into view.
 */
export function Field({ ref, label, isRequired, hint, error, children }) {
  const { formatValidationMessage } = useTranslation();
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView?.(viewRef.current) }));
  const errorMessage = error && formatValidationMessage(error.message);
  useAnnouncement(error && `${label}, ${errorMessage}`);

  return (
    <View ref={viewRef} style={styles.field}>
      <Text variant="caption" weight="semibold" colour="secondary">
        {isRequired ? `${label} *` : label}
      </Text>
      {children}
      {error && (
        <Text variant="caption" colour="red" role="alert">
          {errorMessage}
        </Text>
      )}
      {hint && !error ? (
        <Text variant="caption" colour="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Fields side by side, stacked when the screen is narrow or the text is large. */
export function FieldRow({ children }) {
  return <Columns minWidth={140}>{children}</Columns>;
}

const styles = StyleSheet.create({ field: { gap: 4 } });
