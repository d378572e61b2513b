import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** A single choice among `options`, each `{ value, label, subtitle }`. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.subtitle}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
