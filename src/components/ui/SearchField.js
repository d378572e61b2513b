import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/translation';
import { Icon } from './Icon';
import { Input } from './Input';
import { Touchable } from './Touchable';

const QUERY_MAX_LENGTH = 120;

export function SearchField({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View>
      <Input
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={QUERY_MAX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.inputWithClear]}
      />
      <View style={[styles.accessory, styles.searchIcon]}>
        <Icon name="search-outline" colour="placeholder" />
      </View>
      {value !== '' && (
        <Touchable
          label={t('common.actions.clearSearch')}
          onPress={() => onChange('')}
          style={[styles.accessory, styles.clearButton]}
        >
          <Icon name="close-circle" colour="placeholder" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 40 },
  inputWithClear: { paddingRight: 44 },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { left: 12, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
