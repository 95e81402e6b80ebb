import { localDay, localTime } from '@site-audit/core';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Box } from '@/components/ui/elements';

import type { AnswerProps } from './answerProps';

const PRESENT = { date: { label: 'Today', read: localDay }, time: { label: 'Now', read: localTime } };

export function DateTimeAnswer({ item: { question }, entry: { value }, error, onChoose }: AnswerProps) {
  const mode = question.type === 'time' ? 'time' : 'date';
  const { label, read } = PRESENT[mode];
  return (
    <Box className="flex-row flex-wrap items-start gap-2">
      <DateTimeField
        hideLabel
        mode={mode}
        label={question.label}
        required={question.mandatory}
        clearable={!question.mandatory}
        value={typeof value === 'string' ? value : null}
        error={error}
        onChange={onChoose}
        className="shrink grow basis-48"
      />
      <Button variant="secondary" label={label} onPress={() => onChoose(read(new Date()))} />
    </Box>
  );
}
