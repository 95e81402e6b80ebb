import type { Page } from '@playwright/test';

export interface Shown {
  /** How many times an answer tile had been tapped since the page opened. */
  taps: number;
  notes: string;
  photos: number;
  /** Of the question's first photo, while the sheet is open. */
  caption: string | null;
}

/** Calls `onSaved` with what is on screen each time that it differs while the indicator says "Saved". */
export async function watchSaved(page: Page, photoQuestionId: string, onSaved: (shown: Shown) => void) {
  await page.exposeFunction('reportSaved', onSaved);
  await page.evaluate((questionId) => {
    const find = (selector) => document.querySelector(selector);
    let taps = 0;
    let reported = '';
    document.addEventListener('click', ({ target }) => (taps += Number(Boolean(target.closest('[role=radio]')))), true);
    setInterval(() => {
      if (find('[data-testid=save-state]').textContent !== 'Saved') return;
      const photoButton = find(`[data-testid=question-${questionId}] [aria-label^="Photo · "]`);
      const shown = {
        taps,
        notes: find('[data-testid=question-notes] textarea').value,
        photos: Number(photoButton?.textContent.replace(/\D/g, '') ?? 0),
        caption: find('[aria-label="Caption for photo 1"]')?.value ?? null,
      };
      if (JSON.stringify(shown) !== reported) window.reportSaved(shown);
      reported = JSON.stringify(shown);
    }, 2);
  }, photoQuestionId);
}
