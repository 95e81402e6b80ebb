import { expect, type Locator, type Page } from '@playwright/test';

export class Questionnaire {
  readonly list: Locator;
  readonly score: Locator;
  readonly progress: Locator;
  readonly saveState: Locator;

  constructor(private readonly page: Page) {
    const showing = (testId: string) => page.getByTestId(testId).filter({ visible: true });
    this.list = showing('questions');
    this.score = showing('score');
    this.progress = showing('progress');
    this.saveState = showing('save-state');
  }

  /** Only the cards near the screen exist: `scrollTo` or `find` a far one first. */
  card(questionId: string) {
    return this.list.getByTestId(`question-${questionId}`);
  }

  field(questionId: string) {
    return this.card(questionId).locator('input, textarea');
  }

  option(questionId: string, name: string) {
    const role = (kind: 'radio' | 'checkbox') => this.card(questionId).getByRole(kind, { name, exact: true });
    return role('radio').or(role('checkbox'));
  }

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Scrolls down a screen at a time, and round from the top, until the card is there. */
  async scrollTo(questionId: string) {
    const card = this.card(questionId);
    await expect(async () => {
      if ((await card.count()) === 0) {
        await this.list.evaluate(async (list) => {
          const atEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
          list.scrollTop = atEnd ? 0 : list.scrollTop + list.clientHeight;
          await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
        });
      }
      await card.scrollIntoViewIfNeeded({ timeout: 250 });
      expect(await card.count()).toBe(1);
    }).toPass({ intervals: [0], timeout: 60_000 });
    return card;
  }

  /** Taps a radio button or a check box. */
  async choose(questionId: string, label: string) {
    await this.scrollTo(questionId);
    await this.option(questionId, label).click();
  }

  /** For a drop-down. Only a long one has a search. */
  async pick(questionId: string, label: string) {
    await (await this.scrollTo(questionId)).locator('[aria-haspopup]').click();
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('radiogroup').waitFor();
    const search = sheet.getByRole('searchbox');
    if (await search.isVisible()) await search.fill(label);
    await sheet.getByRole('radio', { name: label, exact: true }).click();
  }

  /** For text, a number, a date or a time. */
  async fill(questionId: string, text: string) {
    await this.scrollTo(questionId);
    await this.field(questionId).fill(text);
  }

  async openPhotos(questionId: string) {
    await (await this.scrollTo(questionId)).getByRole('button', { name: /^Photo( · \d+)?$/ }).click();
  }

  async addAction(questionId: string) {
    await (await this.scrollTo(questionId)).getByRole('button', { name: /^Action( · \d+)?$/ }).click();
  }

  /** Searches, and goes to the first result. */
  async find(words: string) {
    await this.button('Find a question').click();
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('searchbox').fill(words);
    await sheet.getByRole('radio').first().click();
  }

  saved = () => expect(this.saveState).toHaveText('Saved');
  nextUnanswered = () => this.button('Next unanswered').click();
  complete = () => this.button('Complete').click();
  back = () => this.button('Back').click();
}
