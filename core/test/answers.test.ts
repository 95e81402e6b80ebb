import {
  completionProblem,
  conditionHolds,
  describeAnswer,
  entryProblem,
  isTyped,
  QUESTION_TYPES,
  typedEntry,
  valueProblem,
} from '../src';
import { option, question } from './templates';

const of = (type, rest = {}) => question('q', type, { options: [option('a'), option('b')], ...rest });

test.each([
  ['text', '😀'.repeat(2000)],
  ['radio', 'a'],
  ['checkbox', ['b', 'a']],
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['number', '0'],
  ['number', '-18.5'],
])('a mandatory %s is satisfied (case %#)', (type, value) => {
  expect(completionProblem(of(type, { mandatory: true }), { value })).toBeNull();
});

test.each([
  ['textarea', 'x'.repeat(2001), 'at most 2,000 characters'],
  ['text', ['a'], 'not a list'],
  ['dropdown', 'A', 'listed options'],
  ['checkbox', 'a', 'listed options'],
  ['checkbox', ['a', 'a'], 'at most once'],
  ['checkbox', ['a', 'z'], 'listed options'],
  ['date', '2027-02-29', 'real date'],
  ['time', '24:00', 'real time'],
  ['number', '1,5', 'decimal mark'],
])('a wrong %s is refused even when optional (case %#)', (type, value, message) => {
  expect(valueProblem(of(type), value)).toContain(message);
  expect(completionProblem(of(type), { value })).toContain(message);
});

test.each([
  ['text', ' \n\u00a0'],
  ['checkbox', []],
  ['radio', null],
  ['date', ''],
])('a blank %s blocks Complete only when mandatory, and shows nothing before', (type, value) => {
  expect(completionProblem(of(type), { value })).toBeNull();
  expect(completionProblem(of(type, { mandatory: true }), { value })).toBe('This question needs an answer.');
  expect(entryProblem(of(type, { mandatory: true }), { value })).toBeNull();
});

test('a number keeps what was typed, and one that can’t be read blocks Complete', () => {
  expect(typedEntry(of('number'), '1,23', ',')).toEqual({ value: '1.23', typed: '1,23' });
  const doubtful = typedEntry(of('number'), '1,234', ',');
  expect(doubtful).toEqual({ value: null, typed: '1,234' });
  expect(completionProblem(of('number'), doubtful)).toContain('could mean thousands');
  expect(completionProblem(of('number'), typedEntry(of('number'), ' ', ','))).toBeNull();
});

test('typed text is kept exactly, and emptying a field clears it', () => {
  expect(QUESTION_TYPES.filter((type) => isTyped(of(type)))).toEqual(['text', 'textarea', 'number']);
  expect(typedEntry(of('text'), ' Guard ', ',')).toEqual({ value: ' Guard ' });
  expect(typedEntry(of('text'), '', ',')).toEqual({ value: null });
});

test.each([
  ['radio', 'a', 'A'],
  ['checkbox', ['b', 'a'], 'A, B'],
  ['date', '2027-03-14', '14 March 2027'],
  ['number', '0', '0'],
  ['textarea', ' one\ntwo ', 'one\ntwo'],
  ['text', null, ''],
])('a %s answer %j reads as %j', (type, value, text) => expect(describeAnswer(of(type), value)).toBe(text));

test.each([
  ['radio', 'a', 'a', true],
  ['radio', 'a', 'A', false],
  ['checkbox', ['a', 'b'], 'b', true],
  ['checkbox', ['ab'], 'a', false],
  ['text', ' Yes ', 'Yes', true],
  ['text', 'yes', 'Yes', false],
  ['text', '  ', ' ', false],
  ['number', '5.0', '5', true],
  ['number', '0.5', '0,50', true],
  ['number', '-0', '0', true],
  ['number', '007', '7', true],
  ['number', '100', '1', false],
  ['number', '0', 'none', false],
  ['number', null, '0', false],
  ['number', '12345678901234567891', '12345678901234567890', false],
])('on a %s, %j equals %j: %s', (type, value, equals, holds) => {
  expect(conditionHolds(of(type), value, equals)).toBe(holds);
});
