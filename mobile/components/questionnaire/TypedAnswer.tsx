import { LIMITS, typedEntry } from '@site-audit/core';
import Diff from 'lucide-react-native/icons/diff';
import { useEffect, useRef, useState } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { thousandsMark } from '@/services/device/locale';

import type { AnswerProps } from './answerProps';
import { useQuestionnaire } from './QuestionnaireContext';

const NUMBER_KEYS: TextInputProps = {
  // iOS's decimal pad has no minus, no return key and only one of the two decimal marks.
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'decimal-pad' }),
  autoCorrect: false,
};

const MINUS = /^\s*[-\u2212]/;
const BEFORE_FIRST_DIGIT = /^\s*[-+\u2212]?[.,\u066b]?$/;

/** Give it the question's id as its key, so that a recycled row gets a new field, without the old one's focus. */
export function TypedAnswer({ item, entry, error }: AnswerProps) {
  const { editor, guide } = useQuestionnaire();
  const { question } = item;
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const focusRequest = useStore(guide.state, ({ jump }) => (jump?.focus && jump.row === item ? jump : null));
  const text = entry.typed ?? (typeof entry.value === 'string' ? entry.value : '');
  const isNumber = question.type === 'number';
  const isUnfinished = isNumber && focused && text !== '' && BEFORE_FIRST_DIGIT.test(text);

  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

  const type = (typed: string) => {
    guide.visit(item);
    editor.type(item, typedEntry(question, typed, thousandsMark()));
  };

  const changeSign = () => {
    type(MINUS.test(text) ? text.replace(MINUS, '') : `-${text.replace(/^\s*\+?/, '')}`);
    input.current?.focus();
  };

  return (
    <TextField
      ref={input}
      hideLabel
      label={question.label}
      required={question.mandatory}
      value={text}
      placeholder={isNumber ? 'Enter a number' : 'Type your answer'}
      error={isUnfinished ? undefined : error}
      limit={LIMITS.textAnswerLength}
      autoComplete="off"
      {...(question.type === 'textarea' ? { multiline: true } : { enterKeyHint: 'done' })}
      {...(isNumber && NUMBER_KEYS)}
      trailing={isNumber && <IconButton icon={Diff} label="Change sign" size={18} onPress={changeSign} />}
      onChangeText={type}
      onFocus={() => {
        setFocused(true);
        guide.visit(item);
      }}
      onBlur={() => {
        setFocused(false);
        if (editor.isTyping(item)) editor.finishTyping();
      }}
    />
  );
}
