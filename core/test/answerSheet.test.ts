import { checklistOf, fillIn, idsOf, question, when, yesNo } from './templates';

const chain = checklistOf(
  [yesNo('first'), yesNo('second', when('first', 'yes'))],
  [yesNo('third', { mandatory: true, ...when('second', 'yes') })],
);
const allYes = { third: 'yes', second: 'yes', first: 'yes' };

test('answers that load before their parents are kept', () => {
  const { sheet, visible } = fillIn(chain, { ...allYes, removed: 'x' });
  expect(visible()).toEqual(['first', 'second', 'third']);
  expect(sheet.clearHidden().size).toBe(0);
  expect(sheet.tally()).toEqual({ answered: 3, visible: 3, score: 15, maxScore: 15 });
});

test('changing the head of a chain hides and clears the rest, across sections', () => {
  const { sheet, answer, valueOf, visible } = fillIn(chain, allYes);
  expect(answer('first', 'no')).toEqual(['second', 'third']);
  expect(sheet.tally()).toEqual({ answered: 1, visible: 1, score: 0, maxScore: 5 });
  expect(sheet.sectionTally(1)).toEqual({ answered: 0, visible: 0, score: 0, maxScore: 0 });
  expect(idsOf(sheet.clearHidden().keys())).toEqual(['second', 'third']);
  answer('first', 'yes');
  expect(visible()).toEqual(['first', 'second']);
  expect(valueOf('second')).toBeNull();
});

test('what was cleared can be put back', () => {
  const { sheet, answer } = fillIn(chain, allYes);
  answer('first', 'no');
  for (const [item, entry] of sheet.clearHidden()) sheet.set(item, entry);
  answer('first', 'yes');
  expect(sheet.tally().score).toBe(15);
});

test('a child outlives the values that its typed parent passes through', () => {
  const checklist = checklistOf([question('bay'), question('note', 'text', when('bay', 'B1'))]);
  const { sheet, answer, valueOf } = fillIn(checklist, { bay: 'B1', note: 'Guard missing' });
  for (const typed of ['B', '', 'B', 'B1']) answer('bay', typed);
  expect(sheet.clearHidden().size).toBe(0);
  expect(valueOf('note')).toBe('Guard missing');
});

test('a mandatory question blocks Complete only while it is visible', () => {
  const { sheet, answer } = fillIn(chain, { first: 'yes' });
  expect(sheet.problems()).toEqual([]);
  answer('second', 'yes');
  expect(sheet.problems()).toEqual([{ item: chain.byId.get('third'), message: 'This question needs an answer.' }]);
});

test('a chain 5,000 deep opens, hides and clears', () => {
  const links = Array.from({ length: 5000 }, (_, at) => yesNo(`q${at}`, at ? when(`q${at - 1}`, 'yes') : {}));
  const { sheet, answer } = fillIn(
    checklistOf(links.reverse()),
    Object.fromEntries(links.map(({ id }) => [id, 'yes'])),
  );
  expect(sheet.tally()).toEqual({ answered: 5000, visible: 5000, score: 25_000, maxScore: 25_000 });
  expect(answer('q0', 'no')).toHaveLength(4999);
  expect(sheet.clearHidden().size).toBe(4999);
  expect(sheet.tally()).toEqual({ answered: 1, visible: 1, score: 0, maxScore: 5 });
});
