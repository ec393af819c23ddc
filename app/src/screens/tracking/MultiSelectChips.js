import { PERIOD_TYPE_ID } from '@daymoon/domain';
import { selectionAsync } from 'expo-haptics';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { useTypeColor } from '../../hooks/useTypeColor.js';

/** The mood or symptom chips of a period log. `children` follow the last option. */
export function MultiSelectChips({ options, selectedOptions, formatOption, onChange, children }) {
  const color = useTypeColor(PERIOD_TYPE_ID);

  function toggleOption(option) {
    selectionAsync();
    onChange(
      selectedOptions.includes(option)
        ? selectedOptions.filter((selectedOption) => selectedOption !== option)
        : [...selectedOptions, option],
    );
  }

  return (
    <ChipGroup>
      {options.map((option) => {
        const isSelected = selectedOptions.includes(option);
        return (
          <Chip
            key={option}
            role="checkbox"
            label={formatOption(option)}
            icon={isSelected ? 'check' : undefined}
            color={color}
            isSelected={isSelected}
            onPress={() => toggleOption(option)}
          />
        );
      })}
      {children}
    </ChipGroup>
  );
}
