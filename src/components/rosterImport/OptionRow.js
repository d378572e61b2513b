import { useState } from 'react';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';

/** Shows the chosen one of `options`, each `{ value, label, subtitle, accent }`, and opens the choice. */
export function OptionRow({ label, icon, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];
  return (
    <>
      <ListRow
        label={[label, selectedOption.label, selectedOption.subtitle].join(', ')}
        icon={icon}
        accent={selectedOption.accent}
        title={selectedOption.label}
        titleWeight="semibold"
        subtitle={selectedOption.subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
