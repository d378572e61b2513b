import { useState } from 'react';
import { useTranslation } from '../../hooks/translation';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';

/** A chip that picks one of `options`, each `{ value, label }`. A null `value` means all. */
export function FilterChip({ label, options, value = null, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        hasMenu
        label={selectedOption?.label ?? label}
        aria-label={selectedOption ? `${label}, ${selectedOption.label}` : label}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
