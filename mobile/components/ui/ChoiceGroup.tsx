import type { Tone } from '@/config/tokens';

import { ChoiceTile } from './ChoiceTile';
import { Box } from './elements';
import { useTextScale } from './useTextScale';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  tone?: Tone;
}

interface ChoiceGroupProps<Value extends string> {
  /** The group's name for screen readers. Wrap the group in a `Field` to show it. */
  label: string;
  choices: readonly Choice<Value>[];
  selected: Value | readonly Value[] | null | undefined;
  /** Also called for a tile that is already checked, so the caller decides whether that clears it. */
  onPress: (value: Value) => void;
  /** Check boxes in place of radios. */
  multiple?: boolean;
  disabled?: boolean;
}

const LARGE_TEXT_SCALE = 1.3;

/** The least width of a tile in a row, or nothing if the labels are too long for one. In rem, so large web text wraps. */
function rowClass(choices: readonly Choice[]): string | undefined {
  const longest = choices.reduce((most, { label }) => Math.max(most, label.length), 0);
  if (longest <= 2) return 'grow basis-11';
  if (longest <= 7) return choices.length === 4 ? 'grow basis-28' : 'grow basis-[4.75rem]';
  if (longest <= 12 && choices.length % 2 === 0) return 'grow basis-32';
  return undefined;
}

export function ChoiceGroup<Value extends string>({
  label,
  choices,
  selected,
  onPress,
  multiple,
  disabled,
}: ChoiceGroupProps<Value>) {
  const textScale = useTextScale();
  // Check boxes always stack, because only their boxes tell that several can be chosen.
  const inRow = multiple || textScale > LARGE_TEXT_SCALE ? undefined : rowClass(choices);
  const checked = new Set<string>(typeof selected === 'string' ? [selected] : selected);
  return (
    <Box
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={inRow ? 'flex-row flex-wrap gap-2' : 'gap-2'}
    >
      {choices.map((choice, index) => (
        <ChoiceTile
          // By position, so that a recycled list row reuses its tiles for the next question.
          key={index}
          role={multiple ? 'checkbox' : 'radio'}
          label={choice.label}
          tone={choice.tone}
          checked={checked.has(choice.value)}
          stacked={!inRow}
          disabled={disabled}
          className={inRow}
          onPress={() => onPress(choice.value)}
        />
      ))}
    </Box>
  );
}
