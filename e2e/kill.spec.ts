// Ends the whole browser with SIGKILL in the middle of work. KILLS sets how many times.
import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';

import { startKillableBrowser } from './kill/killableBrowser';
import { watchSaved } from './kill/savedWatch';
import { asUpload, PhotoSheet } from './pages/photoSheet';
import { Tabs } from './pages/tabs';
import { storedPhotoFiles } from './storedPhotos';
import { expect, test } from './support/fixtures';
import { options, organisationWith, question, template } from './support/organisation';
import { orientedPhoto } from './testImages';

const KILLS = Number(process.env.KILLS ?? 3);
/** Few enough that the photos and the typing stay within their limits. */
const KILLS_PER_PROFILE = 10;
const GRADES = ['A', 'B', 'C'];
const QUESTIONS = ['grade', 'notes', 'extra'];
const CHECKLIST = template([
  question('grade', 'radio', { options: options({ A: 2, B: 1, C: 0 }) }),
  question('notes', 'textarea'),
  question('extra', 'text'),
]);

const card = (page: Page, id: string) => page.getByTestId(`question-${id}`);
const photoButton = (page: Page, id: string) => card(page, id).getByRole('button', { name: /^Photo( · \d+)?$/ });
const word = () => ` ${randomInt(36 ** 4).toString(36)}`;

async function readScreen(page: Page) {
  await expect(page.getByTestId('save-state')).toHaveText('Saved');
  const photos = {};
  const captions = {};
  for (const id of QUESTIONS) {
    photos[id] = Number((await photoButton(page, id).textContent()).replace(/\D/g, ''));
    const [first] = await card(page, id)
      .getByRole('button', { name: /^View photo 1\b/ })
      .all();
    captions[id] = (await first?.getAttribute('aria-label'))?.split(': ')[1] ?? '';
  }
  const [grade = ''] = await page.getByRole('radio', { checked: true }).allTextContents();
  return { grade, notes: await card(page, 'notes').getByRole('textbox').inputValue(), photos, captions };
}

/** `safe` is the most that had shown as Saved. `grades` are the last one that had, and each tapped since. */
async function expectNothingLost(page: Page, safe) {
  let found;
  // A photo that this launch has just finished reaches its card a moment after its files.
  await expect(async () => {
    found = await readScreen(page);
    const files = await storedPhotoFiles(page);
    expect(files).toHaveLength(2 * QUESTIONS.reduce((sum, id) => sum + found.photos[id], 0));
    for (const { content } of files) await sharp(content).resize(8).toBuffer();
  }).toPass({ timeout: 30_000 });
  await expect(page.getByRole('button', { name: /file missing/ })).toHaveCount(0);
  expect(safe.grades).toContain(found.grade);
  expect(found.notes.slice(0, safe.notes.length)).toBe(safe.notes);
  for (const id of QUESTIONS) {
    const caption = (safe.captions[id] ?? '').trim();
    expect(found.photos[id]).toBeGreaterThanOrEqual(safe.photos[id] ?? 0);
    expect(found.captions[id].slice(0, caption.length)).toBe(caption);
  }
  return found;
}

/** Answers, types and adds photos in a random order, until the browser dies under it. */
async function work(page: Page, questionId: string, grades: string[], upload, doing: (name: string) => void) {
  const sheet = new PhotoSheet(page);
  const typeAtEnd = async (field) => {
    await field.press('ControlOrMeta+End');
    await page.keyboard.type(word(), { delay: 15 });
  };
  const inSheet = (task) => async () => {
    await photoButton(page, questionId).click();
    const count = sheet.dialog.getByText(/^\d+ of 20$/);
    if (Number.parseInt(await count.textContent()) < 20) await task();
    await sheet.close();
  };
  const tasks = Object.entries({
    async answering() {
      for (let tap = 0; tap < 2; tap++) {
        grades.push(GRADES[(GRADES.indexOf(grades.at(-1)) + 1) % GRADES.length]);
        await page.getByRole('radio', { name: grades.at(-1), exact: true }).click();
      }
    },
    typing: () => typeAtEnd(card(page, 'notes').getByRole('textbox')),
    picking: inSheet(async () => {
      await sheet.choose([upload, upload]);
      doing('captioning');
      await typeAtEnd(sheet.caption(1));
    }),
    shooting: inSheet(async () => {
      await sheet.dialog.getByRole('button', { name: 'Camera', exact: true }).click();
      await sheet.camera.getByRole('button', { name: 'Take photo' }).click();
      await sheet.camera.getByRole('button', { name: 'Done' }).click();
    }),
  });
  for (;;) {
    const [name, task] = tasks[randomInt(tasks.length)];
    doing(name);
    await task();
  }
}

async function workUntilKilled({ page, kill, isKilled }, found, questionId: string, upload) {
  const grades = [found.grade];
  const safe = { ...found, grades };
  const moment = { doing: '', saves: 0 };
  let onSaved = () => undefined;
  await watchSaved(page, questionId, ({ taps, notes, photos, caption }) => {
    Object.assign(safe, { notes, taps });
    safe.photos[questionId] = photos;
    safe.captions[questionId] = caption ?? safe.captions[questionId];
    moment.saves++;
    onSaved();
  });
  const working = work(page, questionId, grades, upload, (name) => (moment.doing = name)).catch((error) => {
    if (!isKilled()) throw error;
  });
  await Promise.race([working, sleep(randomInt(200, 3000))]);
  // Half of the kills come on the heels of a "Saved", when it is most likely to have been said too soon.
  if (randomInt(2)) await Promise.race([working, sleep(2000), new Promise((resolve) => (onSaved = resolve))]);
  await kill();
  return { safe: { ...safe, grades: grades.slice(safe.taps ?? 0) }, ...moment };
}

for (let done = 0; done < KILLS; done += KILLS_PER_PROFILE) {
  const kills = Math.min(KILLS_PER_PROFILE, KILLS - done);

  test(`kills ${done + 1} to ${done + kills} lose nothing that showed as Saved`, async ({ serve }, testInfo) => {
    test.skip(process.platform === 'win32', 'Windows has no SIGKILL.');
    test.setTimeout(120_000 + kills * 60_000);
    const { url } = await serve(organisationWith(CHECKLIST));
    const upload = asUpload(await orientedPhoto(6));
    const killedWhile = {};
    let saves = 0;
    let safe = { grades: [''], notes: '', photos: {}, captions: {} };
    for (let round = 0; round <= kills; round++) {
      const browser = await startKillableBrowser(testInfo.outputPath('profile'));
      try {
        const tabs = new Tabs(browser.page);
        // Tall enough to hold every card.
        await browser.page.setViewportSize({ width: 700, height: 1300 });
        await (round === 0 ? tabs.signIn(url) : browser.page.goto(url));
        await tabs.openAudit();
        const found = await test.step(`Check after ${round} kills`, () => expectNothingLost(browser.page, safe));
        if (round === kills) break;
        const outcome = await workUntilKilled(browser, found, QUESTIONS[round % QUESTIONS.length], upload);
        safe = outcome.safe;
        saves += outcome.saves;
        killedWhile[outcome.doing] = (killedWhile[outcome.doing] ?? 0) + 1;
      } finally {
        await browser.kill();
      }
    }
    expect(saves).toBeGreaterThan(0);
    console.log(JSON.stringify({ killedWhile, saves, photos: safe.photos, characters: safe.notes.length }));
  });
}
