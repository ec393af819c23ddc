import { useState } from 'react';

import { AddRow } from './AddRow.js';
import { ListRow } from './ListRow.js';
import { OptionRow } from './OptionRow.js';
import { Sheet } from './Sheet.js';

/**
 * A `ListRow` that opens a sheet to choose one of `options`, each `{ value, title, subtitle?, left? }`.
 * It shows `placeholder` when no option has `value`. `addAction` is `{ label, onPress }` for a last row.
 */
export function SelectRow({ title, options, value, placeholder, addAction, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  function addOption() {
    setIsOpen(false);
    addAction.onPress();
  }

  return (
    <>
      <ListRow
        title={title}
        value={selectedOption?.title ?? placeholder}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <Sheet isVisible={isOpen} title={title} isPadded={false} onClose={() => setIsOpen(false)}>
        {options.map(({ value: optionValue, ...optionProps }) => (
          <OptionRow
            key={String(optionValue)}
            isSelected={optionValue === value}
            onPress={() => selectValue(optionValue)}
            {...optionProps}
          />
        ))}
        {addAction && <AddRow title={addAction.label} onPress={addOption} />}
      </Sheet>
    </>
  );
}
