import { expect, type Page } from '@playwright/test';

import { printToPdf } from '../pdf';

export class PdfPreviewPage {
  constructor(readonly page: Page) {}

  private get frame() {
    return this.page.getByTitle('Report', { exact: true });
  }

  get report() {
    return this.frame.contentFrame();
  }

  get shareButton() {
    return this.page.getByRole('button', { name: 'Share', exact: true });
  }

  html() {
    return this.frame.getAttribute('srcdoc');
  }

  /** The bytes of the PDF that Chromium makes of the previewed document. `readPdf` reads them. */
  async pdf() {
    return printToPdf(this.page.context().browser(), await this.html());
  }

  async back() {
    await this.page.getByRole('button', { name: 'Back', exact: true }).click();
  }
}

export class ReviewPage {
  constructor(readonly page: Page) {}

  /** All but the bars. Screens underneath stay in the page, with a score of their own. */
  get list() {
    return this.page.getByTestId('review-list');
  }

  get score() {
    return this.list.getByTestId('score');
  }

  button(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A visible question's row, with its photos and actions. Only rows near the viewport exist. */
  answer(questionId: string) {
    return this.list.getByTestId(`answer:${questionId}`);
  }

  /** The photos and actions of a hidden question or, without an id, of none. */
  apart(questionId = '') {
    return this.list.getByTestId(`apart:${questionId}`);
  }

  async markReady() {
    await this.button('Mark ready').click();
    await expect(this.button('Reopen')).toBeVisible();
  }

  reopen() {
    return this.button('Reopen').click();
  }

  addAction() {
    return this.button('Add action').click();
  }

  async previewPdf() {
    await this.button('Preview PDF').click();
    const preview = new PdfPreviewPage(this.page);
    await expect(preview.shareButton).toBeVisible();
    return preview;
  }

  back() {
    return this.button('Back').click();
  }
}
