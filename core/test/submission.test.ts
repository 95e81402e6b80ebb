import { judgeSubmission } from '../src';
import { checklistOf, when, yesNo } from './templates';

const checklist = checklistOf([yesNo('a', { mandatory: true }), yesNo('b', when('a', 'yes'))]);
const answer = (questionId, value) => ({ id: questionId, questionId, value, updatedAt: '2027-01-15T09:30:00Z' });
const photos = (count, questionId) => Array.from({ length: count }, (_, index) => ({ id: `p${index}`, questionId }));
const yes = [answer('a', 'yes')];

test('a hidden answer leaves the submission and its score, while its photos are allowed', () => {
  const verdict = judgeSubmission(checklist, {
    answers: [answer('b', 'yes'), answer('a', 'no')],
    photos: photos(20, 'b'),
  });
  expect(verdict).toMatchObject({ accepted: true, answers: [answer('a', 'no')], score: 0, maxScore: 5 });
});

test('photos of no question have no limit of 20', () => {
  expect(judgeSubmission(checklist, { answers: yes, photos: photos(21, null) }).accepted).toBe(true);
});

test.each([
  ['Question 1, "Label of a": This question needs an answer.', [], []],
  ['Choose one of the listed options.', [answer('a', 'maybe')], []],
  ['no question "ghost"', [...yes, answer('ghost', 'x')], []],
  ['answered twice', [...yes, ...yes], []],
  ['more than 20 photos', yes, photos(21, 'a')],
  ['listed twice', yes, [...photos(1, 'a'), ...photos(1, 'b')]],
  ['not in the checklist', yes, photos(1, 'ghost')],
])('a submission is refused: %s', (reason, answers, attached) => {
  expect(judgeSubmission(checklist, { answers, photos: attached })).toEqual({
    accepted: false,
    reason: expect.stringContaining(reason),
  });
});
