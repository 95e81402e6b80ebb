import { describeAnswer, formatCount, type AnswerValue, type Question } from '@site-audit/core';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { FieldError } from '@/components/ui/Field';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';

import type { AnswerProps } from './answerProps';
import { answerTone } from './answerTone';

// More would fill several screens, and be quicker to search than to read.
const MOST_TILES = 24;
// A drop-down's few options sit at the foot of the screen, where a thumb reaches them.
const MOST_TILES_IN_SHEET = 8;

export function showsTiles({ type, options }: Question): boolean {
  return (type === 'radio' || type === 'checkbox') && options.length <= MOST_TILES;
}

function tickedValues(value: AnswerValue): string[] {
  return Array.isArray(value) ? value : [];
}

/** Ticks are kept in the options' order, so the same ticks are always the same answer. */
function afterPress(question: Question, value: AnswerValue, pressed: string): AnswerValue {
  if (question.type !== 'checkbox') return pressed;
  const ticked = new Set(tickedValues(value));
  if (!ticked.delete(pressed)) ticked.add(pressed);
  return ticked.size > 0 ? question.options.map((option) => option.value).filter((each) => ticked.has(each)) : null;
}

export function TileAnswer({ item: { question }, entry: { value }, error, onChoose }: AnswerProps) {
  const multiple = question.type === 'checkbox';
  const choices = question.options.map((option) => ({
    ...option,
    tone: multiple ? undefined : answerTone(question, option.value),
  }));
  return (
    <>
      <ChoiceGroup
        label={question.label}
        choices={choices}
        selected={value}
        multiple={multiple}
        onPress={(pressed) => onChoose(afterPress(question, value, pressed))}
      />
      {error ? <FieldError message={error} /> : null}
    </>
  );
}

export function ListAnswer({ item, entry, error, onChoose }: AnswerProps) {
  const { question } = item;
  const { value } = entry;
  const [open, setOpen] = useState(false);
  const ticked = question.type === 'checkbox' ? tickedValues(value) : undefined;
  const isShort = question.options.length <= MOST_TILES_IN_SHEET;
  const close = () => setOpen(false);
  const choose = (chosen: AnswerValue) => {
    onChoose(chosen);
    if (!ticked) close();
  };
  return (
    <>
      <SelectField
        hideLabel
        label={question.label}
        value={describeAnswer(question, value)}
        placeholder={ticked && 'Choose any that apply…'}
        error={error}
        onPress={() => setOpen(true)}
        onClear={question.mandatory ? undefined : () => onChoose(null)}
      />
      {open && isShort && (
        <Sheet visible title={question.label} onClose={close}>
          <TileAnswer item={item} entry={entry} error={undefined} onChoose={choose} />
        </Sheet>
      )}
      {open && !isShort && (
        <PickerSheet
          visible
          title={question.label}
          subtitle={ticked && `${formatCount(ticked.length)} of ${formatCount(question.options.length)} chosen`}
          searchLabel="Search options"
          items={question.options.map((option) => ({ key: option.value, label: option.label }))}
          selectedKey={typeof value === 'string' ? value : null}
          tickedKeys={ticked}
          onSelect={(pressed) => choose(afterPress(question, value, pressed))}
          onClose={close}
          footer={ticked && <Button label="Done" className="grow" onPress={close} />}
        />
      )}
    </>
  );
}
