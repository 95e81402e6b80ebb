import fc from 'fast-check';

import { AnswerSheet, compileChecklist, hasOptions, percentage, QUESTION_TYPES } from '../src';
import { naiveSheet } from './naiveSheet';
import { idsOf, option, question, template, when } from './templates';

const SEEDED = { seed: 20270115, numRuns: 500 };

const good = (...values) => values.map((value) => ({ value }));
const wrong = (value, typed?) => ({ value, typed, wrong: true });
const CHOICES = { equals: ['a', 'b'], entries: [...good('a', 'a', 'b', 'c', null), wrong('z')] };
const TEXTS = { equals: ['a', ' b'], entries: [...good('a', ' a ', 'b', 'A', ' ', ''), wrong('x'.repeat(2001))] };
const BY_TYPE = {
  radio: CHOICES,
  dropdown: CHOICES,
  text: TEXTS,
  textarea: TEXTS,
  checkbox: { equals: ['a', 'b'], entries: good(['a'], ['b', 'a'], ['a', 'b', 'c'], ['c'], []) },
  number: { equals: ['0', '1.5'], entries: [...good('0', '0.0', '1.50', '-18', null), wrong(null, '1,234')] },
  date: { equals: ['2027-03-14'], entries: [...good('2027-03-14', '2027-03-15', null), wrong('2027-02-30')] },
  time: { equals: ['09:30'], entries: [...good('09:30', '00:00', null), wrong('24:00')] },
};

const pick = (list, index) => list[index % list.length];
const points = (min) => fc.integer({ min, max: 50 }).map((tenths) => tenths / 10);

const sketch = fc.record({
  type: fc.constantFrom(...QUESTION_TYPES),
  mandatory: fc.boolean(),
  maxScore: fc.option(points(0)),
  scores: fc.tuple(points(-20), points(-20), points(-20)),
  order: fc.nat(5),
  section: fc.nat(2),
  stepsToParent: fc.nat(3),
  equals: fc.nat(1),
});

/** Parents come earlier in the sketches, which rules out loops, but may be shown later or in any section. */
const templates = fc.array(sketch, { minLength: 1, maxLength: 12, size: 'max' }).map((sketches) => {
  const sections = [[], [], []];
  sketches.forEach(({ type, scores, section, stepsToParent, equals, ...rest }, index) => {
    const parent = stepsToParent > 0 && sketches[index - stepsToParent];
    const condition = parent && when(`q${index - stepsToParent}`, pick(BY_TYPE[parent.type].equals, equals));
    const options = hasOptions(question('', type)) ? scores.map((score, at) => option('abc'[at], score)) : [];
    sections[section].push(question(`q${index}`, type, { ...rest, ...condition, options }));
  });
  return template(...sections);
});

const edit = fc.record({ item: fc.nat(100), entry: fc.nat(100), thenClear: fc.boolean() });
const edits = fc.array(edit, { maxLength: 60, size: 'max' });

const viewOf = (sheet) => ({
  visible: idsOf(sheet.visibleItems()),
  blocking: idsOf(sheet.problems().map(({ item }) => item)),
  values: sheet.checklist.items.map((item) => sheet.entry(item).value),
  tally: sheet.tally(),
  sections: sheet.checklist.sections.map((_, index) => sheet.sectionTally(index)),
});

function choose(checklist, step) {
  const item = pick(checklist.items, step.item);
  return { item, entry: pick(BY_TYPE[item.question.type].entries, step.entry) };
}

test('after every edit, visibility, clearing, validation and scores agree with the naive rules', () => {
  let chainsToggled = 0;
  let answersCleared = 0;
  fc.assert(
    fc.property(templates, edits, (source, steps) => {
      const sheet = new AnswerSheet(compileChecklist(source));
      const naive = naiveSheet(source);
      for (const step of steps) {
        const { item, entry } = choose(sheet.checklist, step);
        const before = naive.view().visible;
        naive.entries.set(item.question.id, entry);
        const after = naive.view().visible;
        const toggled = sheet.set(item, entry);
        const changed = [...before, ...after].filter((id) => before.includes(id) !== after.includes(id));
        expect(idsOf(toggled).sort()).toEqual(changed.sort());
        if (toggled.some(({ parent }) => parent !== item)) chainsToggled++;
        if (step.thenClear) {
          const cleared = naive.clearHidden();
          expect(idsOf(sheet.clearHidden().keys()).sort()).toEqual(cleared.sort());
          answersCleared += cleared.length;
        }
        expect(viewOf(sheet)).toEqual(naive.view());
      }
    }),
    SEEDED,
  );
  // The generator must reach the cases that matter.
  expect(chainsToggled).toBeGreaterThan(20);
  expect(answersCleared).toBeGreaterThan(1000);
});

test('a sheet opened from saved answers, in any order, agrees with the naive rules', () => {
  fc.assert(
    fc.property(templates, edits, (source, steps) => {
      const checklist = compileChecklist(source);
      const naive = naiveSheet(source);
      for (const { item, entry } of steps.map((step) => choose(checklist, step)))
        naive.entries.set(item.question.id, entry);
      const sheet = new AnswerSheet(
        checklist,
        [...naive.entries].map(([questionId, entry]) => ({ questionId, ...entry })),
      );
      expect(viewOf(sheet)).toEqual(naive.view());
      expect(idsOf(sheet.clearHidden().keys()).sort()).toEqual(naive.clearHidden().sort());
    }),
    SEEDED,
  );
});

test('a percentage is the nearest whole number, with halves going up', () => {
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 400 }), fc.integer({ min: 1, max: 400 }), (earned, possible) => {
      const twiceTheError = 2 * (percentage({ score: earned / 10, maxScore: possible / 10 }) * possible - 100 * earned);
      expect(twiceTheError).toBeGreaterThan(-possible);
      expect(twiceTheError).toBeLessThanOrEqual(possible);
    }),
    { ...SEEDED, numRuns: 5000 },
  );
});
