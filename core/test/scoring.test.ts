import { bestAttainableScore, formatPoints, formatScore, percentage, questionScore } from '../src';
import { checklistOf, fillIn, option, question } from './templates';

const boxes = (scores, maxScore?) =>
  question('boxes', 'checkbox', { options: scores.map((score, index) => option(`o${index}`, score)), maxScore });

test('options scoring 5, 3 and 0 of 5 each show 8/15 (53%)', () => {
  const options = [option('yes', 5), option('partly', 3), option('no')];
  const checklist = checklistOf(['a', 'b', 'c'].map((id) => question(id, 'radio', { options, maxScore: 5 })));
  expect(formatScore(fillIn(checklist, { a: 'yes', b: 'partly', c: 'no' }).sheet.tally())).toBe('8/15 (53%)');
});

test.each([
  [23, 40, 58],
  [1, 8, 13],
  [29, 200, 15],
  [0.285, 1, 29],
  [0, 5, 0],
  [7, 5, 140],
  [-1, 8, -12],
  [-1, 3, -33],
  [-1, 1000, 0],
  [2_875_000_000, 5_000_000_000, 58],
])('%d of %d is %d%%', (score, maxScore, percent) => expect(percentage({ score, maxScore })).toBe(percent));

test('with nothing to score there is a dash', () => {
  const nothing = { score: 0, maxScore: 0 };
  expect([percentage(nothing), formatPoints(nothing), formatScore(nothing)]).toEqual([null, '—', '—']);
});

test('0.1 + 0.2 is 0.3, and stays so through many changes', () => {
  const { sheet, answer } = fillIn(checklistOf([boxes([0.1, 0.2, 0.7], 1)]));
  for (let round = 0; round < 1000; round++) answer('boxes', round % 2 ? ['o0', 'o1'] : ['o2']);
  expect(formatScore(sheet.tally())).toBe('0.3/1 (30%)');
});

test('ticked boxes are summed and capped, and a missing maximum counts as 0', () => {
  expect(questionScore(boxes([2, 2, 2], 5), ['o0', 'o1'])).toEqual({ score: 4, maxScore: 5 });
  expect(questionScore(boxes([2, 2, 2], 5), ['o0', 'o1', 'o2'])).toEqual({ score: 5, maxScore: 5 });
  expect(questionScore(boxes([2, -3], 5), ['o0', 'o1'])).toEqual({ score: -1, maxScore: 5 });
  expect(questionScore(boxes([2]), ['o0'])).toEqual({ score: 0, maxScore: 0 });
});

test('a single choice is not capped, and typed text earns nothing', () => {
  const scored = { options: [option('x', 9)], maxScore: 5 };
  expect(questionScore(question('q', 'dropdown', scored), 'x').score).toBe(9);
  expect(questionScore(question('q', 'text', scored), 'x').score).toBe(0);
});

test('the best attainable score is the best option, or every box that gains', () => {
  expect(bestAttainableScore({ ...boxes([1, 4, -2]), type: 'radio' })).toBe(4);
  expect(bestAttainableScore(boxes([0.1, 0.2, -2]))).toBe(0.3);
  expect(bestAttainableScore(boxes([-1, -2]))).toBe(0);
  expect(bestAttainableScore(boxes([0, 0]))).toBeNull();
  expect(bestAttainableScore(question('q'))).toBeNull();
});
