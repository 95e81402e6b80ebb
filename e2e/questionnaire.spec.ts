import type { Page } from '@playwright/test';

import { asUpload, PhotoSheet } from './pages/photoSheet';
import { Questionnaire } from './pages/questionnaire';
import { LAYOUTS, setLayout } from './support/access';
import { expect, test as base } from './support/fixtures';
import { options, organisationWith, question, template, yesNo } from './support/organisation';
import { orientedPhoto } from './testImages';

const test = base.extend<{ form: Questionnaire; open: (...sections: object[][]) => Promise<void> }>({
  form: ({ page }, provide) => provide(new Questionnaire(page)),
  open: ({ start, tabs, form }, provide) =>
    provide(async (...sections) => {
      await start(organisationWith(template(...sections)));
      await tabs.openAudit();
      await form.saved();
    }),
});

const many = <Item>(count: number, make: (number: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index + 1));
const when = (questionId: string, equals: string) => ({ showIf: { questionId, equals } });

/** The card stands one gap below the top of the list. */
async function expectAtTop(form: Questionnaire, questionId: string) {
  await expect(async () => {
    const [card, list] = [await form.card(questionId).boundingBox({ timeout: 1000 }), await form.list.boundingBox()];
    expect(Math.abs(card.y - list.y - 12)).toBeLessThanOrEqual(2);
  }).toPass({ timeout: 20_000 });
}

const scrollFar = (page: Page) => page.mouse.move(195, 400).then(() => page.mouse.wheel(0, 9000));

test('typing in question 40, scrolling far and typing in another changes nothing else', async ({
  page,
  form,
  open,
  tabs,
}) => {
  await open(many(150, (number) => question(`q${number}`, 'text')));
  await form.find('q40');
  await form.field('q40').click();
  await page.keyboard.type('Guard missing');

  await expect(async () => {
    await scrollFar(page);
    await expect(form.card('q150')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(form.card('q40')).toHaveCount(0);
  await expect(form.list.locator('input:focus')).toHaveCount(0);
  await page.keyboard.type('stray');
  await form.field('q149').click();
  await page.keyboard.type('Second note');
  await expect(form.field('q149')).toBeFocused();
  await expect(form.progress).toHaveText('2 of 150');

  await form.saved();
  await page.reload();
  await tabs.openAudit();
  await expect(form.progress).toHaveText('2 of 150');
  await expect(await form.scrollTo('q149').then(() => form.field('q149'))).toHaveValue('Second note');
  await form.find('guard');
  await expect(form.field('q40')).toHaveValue('Guard missing');
});

test('a recycled tile does not keep the keyboard focus', async ({ page, form, open }) => {
  await open(many(100, (number) => yesNo(`q${number}`)));
  await form.choose('q1', 'Yes');
  await scrollFar(page);
  await expect(form.card('q1')).toHaveCount(0);
  await page.keyboard.press('Space');
  await expect(form.progress).toHaveText('1 of 100');
});

test('cards are drawn during a long scroll, and Tab then visits them in order', async ({ page, form, open }) => {
  await open(many(200, (number) => yesNo(`q${number}`)));
  const blankFrames = await form.list.evaluate(async (list) => {
    let blank = 0;
    for (let frame = 0; frame < 120; frame++) {
      list.scrollTop += 40;
      await new Promise(requestAnimationFrame);
      const tops = [...list.querySelectorAll('[data-testid^=question-]')].map(
        (card) => card.getBoundingClientRect().top,
      );
      if (!tops.some((top) => top > 0 && top < innerHeight)) blank++;
    }
    return blank;
  });
  // A list that waits for the scroll to end is blank for most of it. A busy machine may miss a few frames.
  expect(blankFrames).toBeLessThan(60);

  await form.scrollTo('q30');
  await form.option('q30', 'Yes').focus();
  const visited = new Set();
  for (let press = 0; press < 60; press++) {
    visited.add(await page.evaluate(() => document.activeElement.closest('[data-testid^=question-]')?.dataset.testid));
    await page.keyboard.press('Tab');
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  }
  expect([...visited]).toEqual(many(visited.size, (number) => `question-q${29 + number}`));
  expect(visited.size).toBeGreaterThan(10);
});

test('typing goes on while it shows and hides questions above its field', async ({ page, form, open }) => {
  await open([
    yesNo('first'),
    ...many(40, (number) => question(`above${number}`, 'text', when('code', 'AB'))),
    question('code', 'text'),
    ...many(10, (number) => question(`below${number}`, 'text')),
  ]);
  await form.field('code').click();
  await page.keyboard.type('AB');
  await expect(form.progress).toHaveText('1 of 52');
  await expect(form.field('code')).toBeInViewport();
  await page.keyboard.type('CD');
  await expect(form.field('code')).toHaveValue('ABCD');
  await expect(form.field('code')).toBeFocused();
  await expect(form.progress).toHaveText('1 of 12');
});

test('every jump lands exactly among 1,000 questions with 300 conditions and 100 photos', async ({
  page,
  form,
  open,
  tabs,
}) => {
  const kinds = [
    yesNo,
    (id, rest) => question(id, 'textarea', rest),
    (id, rest) => question(id, 'checkbox', { options: options({ A: 1, B: 1, C: 1, D: 1, E: 1 }), ...rest }),
  ];
  const questions = many(1000, (number) => {
    const conditional = number % 10 >= 2 && number % 10 <= 4;
    const label = `Item q${number}. ${'Is it in good order? '.repeat(number % 7)}`;
    const rest = { label, mandatory: number === 990 || number === 995, ...(conditional && when('q1', 'Yes')) };
    return kinds[number === 1 ? 0 : number % 3](`q${number}`, rest);
  });
  await open(...many(40, (section) => questions.slice(section * 25 - 25, section * 25)));
  await form.choose('q1', 'Yes');
  await expect(form.progress).toHaveText('1 of 1,000');
  const sheet = new PhotoSheet(page);
  const photos = Array(20).fill(asUpload(await orientedPhoto(1, 60, 40)));
  for (const id of ['q1', 'q2', 'q3', 'q4', 'q5']) {
    await form.openPhotos(id);
    await sheet.choose(photos);
    await expect(sheet.thumbnails).toHaveCount(20, { timeout: 60_000 });
    await sheet.close();
  }

  await form.complete();
  await expectAtTop(form, 'q990');
  await expect(form.card('q990')).toContainText('This question needs an answer.');
  await expect(page.getByText('2 answers still to give or correct')).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Section 40,/, selected: true })).toBeInViewport();
  await form.option('q990', 'No').click();
  await expect(page.getByText('1 answer still to give or correct')).toBeVisible();
  await form.nextUnanswered();
  await expectAtTop(form, 'q995');

  await form.find('q512.');
  await expectAtTop(form, 'q512');
  await page.getByRole('tab', { name: /^Section 22,/ }).click();
  await expect(form.card('q526')).toBeInViewport({ ratio: 1 });
  await form.find('q777.');
  await expectAtTop(form, 'q777');

  await form.addAction('q777');
  await expect(form.list).toBeHidden();
  await page.goBack();
  await expectAtTop(form, 'q777');
  expect(await form.list.getByTestId(/^question-/).count()).toBeLessThan(60);

  await form.back();
  await tabs.openAudit();
  await expectAtTop(form, 'q777');
});

test('150 options are searched in a sheet, and optional answers can be cleared', async ({ page, form, open }) => {
  const rooms = options(Object.fromEntries(many(150, (number) => [`Room ${number}`, 0])));
  await open([
    yesNo('clear'),
    question('one', 'radio', { options: rooms }),
    question('some', 'checkbox', { options: rooms }),
  ]);
  await form.choose('clear', 'Yes');
  await form.pick('one', 'Room 149');
  await form
    .card('some')
    .getByRole('button', { name: /Choose any/ })
    .click();
  for (const name of ['Room 140', 'Room 7']) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name, exact: true }).check();
  }
  await form.button('Done').click();
  await expect(form.card('some')).toContainText('Room 7, Room 140');
  await expect(form.progress).toHaveText('3 of 3');

  for (const id of ['clear', 'one', 'some']) await form.button(`Clear Question ${id}`).click();
  await expect(form.progress).toHaveText('0 of 3');
  await expect(form.score).toHaveText('0/5 (0%)');
});

test('a short drop-down opens within reach of a thumb, and closes on the choice', async ({ page, form, open }) => {
  await open([question('panel', 'dropdown', { options: options({ Normal: 5, 'A zone is isolated': 2, Fault: 0 }) })]);
  await form.card('panel').locator('[aria-haspopup]').click();
  const sheet = page.getByRole('dialog', { name: 'Question panel' });
  const first = await sheet.getByRole('radio', { name: 'Normal' }).boundingBox();
  expect(first.y).toBeGreaterThan(page.viewportSize().height / 2);

  await sheet.getByRole('radio', { name: 'A zone is isolated' }).click();
  await expect(sheet).toBeHidden();
  await expect(form.card('panel')).toContainText('A zone is isolated');
  await expect(form.score).toHaveText('2/5 (40%)');
});

test('turning the device keeps the place in a long checklist', async ({ page, form, open }) => {
  const wordy = 'Is it in good order, clean, free from damage, clearly labelled and within its inspection date?';
  await open(many(300, (number) => yesNo(`q${number}`, { label: `Item q${number}: ${wordy} ${wordy}` })));
  await form.choose('q60', 'Yes');
  for (const layout of [LAYOUTS.landscape, LAYOUTS.phone, LAYOUTS.tablet, LAYOUTS.phone]) {
    await setLayout(page, layout);
    await expect(form.card('q60')).toBeInViewport();
  }
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('1.234 is refused as thousands, and 1,234 is a decimal', async ({ form, open }) => {
    await open([question('load', 'number')]);
    await form.fill('load', '1.234');
    await expect(form.card('load')).toContainText('This could mean thousands.');
    await form.fill('load', '1,234');
    await expect(form.progress).toHaveText('1 of 1');
  });
});

test('the browser asks before closing while something is not saved', async ({ page, form, open }) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    const held: (() => void)[] = [];
    const disk = { stalled: false, resume: () => ((disk.stalled = false), held.splice(0).forEach((send) => send())) };
    Object.assign(window, { disk });
    Worker.prototype.postMessage = function (...message) {
      const send = () => postMessage.apply(this, message);
      if (disk.stalled) held.push(send);
      else send();
    };
  });
  const wouldAsk = () => page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
  await open([question('note', 'text')]);

  await page.evaluate('disk.stalled = true');
  await form.fill('note', 'Guard missing');
  await expect(form.saveState).toHaveText('Saving…');
  expect(await wouldAsk()).toBe(true);

  await page.evaluate('disk.resume()');
  await form.saved();
  expect(await wouldAsk()).toBe(false);
});

test('14 March, picked in Denver, is still 14 March when it syncs in Auckland', async ({ page, form, open, tabs }) => {
  const devtools = await page.context().newCDPSession(page);
  const travelTo = (timezoneId: string) => devtools.send('Emulation.setTimezoneOverride', { timezoneId });
  await travelTo('America/Denver');
  await open([question('serviced', 'date')]);
  await form.fill('serviced', '2027-03-14');
  await form.saved();

  await travelTo('Pacific/Auckland');
  await page.reload();
  await tabs.openAudit();
  await expect(form.field('serviced')).toHaveValue('2027-03-14');
  await form.complete();
  await expect(page.getByText('14 March 2027')).toBeVisible();
  await form.button('Mark ready').click();
  const sent = page.waitForRequest((request) => request.method() === 'PUT');
  await form.button('Sync now').click();
  expect((await sent).postDataJSON().answers).toMatchObject([{ value: '2027-03-14' }]);
});
