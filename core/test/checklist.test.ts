import { compileChecklist, TemplateError } from '../src';
import { checklistOf, idsOf, option, question, template, when, yesNo } from './templates';

const many = (count) => Array.from({ length: count }, (_, index) => question(`q${index}`));

test('questions are numbered across sections by their order, ties as written, leaving the template alone', () => {
  const source = template([question('last')], [question('c', 'text', { order: 10 }), question('a'), question('b')]);
  source.sections[0].order = 9;
  const before = JSON.stringify(source);
  const { items } = compileChecklist(source);
  expect(idsOf(items)).toEqual(['a', 'b', 'c', 'last']);
  expect(items.map(({ number, sectionIndex }) => `${sectionIndex}.${number}`)).toEqual(['0.1', '0.2', '0.3', '1.4']);
  expect(JSON.stringify(source)).toBe(before);
});

test.each([
  ['a repeated id', [[question('a')], [question('a')]], 'The question id "a" is repeated.'],
  ['an unknown parent', [[yesNo('a', when('ghost', 'yes'))]], '"a" depends on "ghost", which does not exist'],
  ['a condition on itself', [[yesNo('a', when('a', 'yes'))]], '"a" depends on itself'],
  [
    'a loop, naming a question that is in it',
    [[yesNo('tail', when('a', 'yes')), yesNo('a', when('b', 'yes'))], [yesNo('b', when('a', 'yes'))]],
    '"a" depends on itself through a loop',
  ],
  ['an unknown type', [[question('a', 'signature')]], 'unknown type "signature"'],
  ['a choice with no options', [[question('a', 'dropdown')]], '"a" has no options'],
  ['a repeated option', [[yesNo('a', { options: [option('x'), option('x')] })]], 'repeats the option "x"'],
  ['5,001 questions', [many(5000), [question('extra')]], 'It has 5,001 questions, and the limit is 5,000.'],
])('a template is refused for %s', (_fault, sections, reason) => {
  expect(() => checklistOf(...sections)).toThrow(TemplateError);
  expect(() => checklistOf(...sections)).toThrow(reason);
});

test('a repeated section id is refused', () => {
  const [section] = template([]).sections;
  expect(() => compileChecklist({ sections: [section, section] })).toThrow('The section id "s0" is repeated.');
});

test('a loop through 5,000 questions is found', () => {
  const ring = many(5000).map((each, index) => ({ ...each, ...when(`q${(index + 1) % 5000}`, 'x') }));
  expect(() => checklistOf(ring)).toThrow('loop of conditions');
});

test('ids that are also names of object properties are ordinary ids', () => {
  const { byId } = checklistOf([yesNo('__proto__'), yesNo('constructor', when('__proto__', 'yes'))]);
  expect(idsOf(byId.get('__proto__').dependants)).toEqual(['constructor']);
});
