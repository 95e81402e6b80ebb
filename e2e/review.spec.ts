import { PhotoSheet } from './pages/photoSheet';
import { ReviewPage } from './pages/review';
import { readPdf } from './pdf';
import { expect, test } from './support/fixtures';
import { organisationWith, question, template, yesNo } from './support/organisation';

const card = (page, id) => page.getByTestId(`question-${id}`);

test('the PDF is A4, holds the answers and photos as given, and is what Share prints', async ({
  page,
  context,
  start,
  tabs,
}) => {
  const note = `<b>bold</b> & ${'x'.repeat(400)}`;
  const organisation = organisationWith(template([yesNo('a'), question('b', 'textarea')]));
  organisation.organisation.pdfStyle.footerText = 'Confidential "</style>';
  await start(organisation);
  await context.setOffline(true);
  await tabs.openAudit();
  await card(page, 'a').getByRole('radio', { name: 'Yes' }).click();
  await card(page, 'b').getByRole('textbox').fill(note);
  await card(page, 'a')
    .getByRole('button', { name: /^Photo/ })
    .click();
  const photos = new PhotoSheet(page);
  await photos.addFromLibrary(2);
  await photos.caption(1).fill('Exit B');
  await photos.close();
  await tabs.button('Complete').click();

  const preview = await new ReviewPage(page).previewPdf();
  const overflow = await preview.report.locator('html').evaluate((root) => root.scrollWidth - root.clientWidth);
  expect(overflow).toBe(0);
  const pdf = await readPdf(await preview.pdf());
  expect([Math.round(pdf.size.width), Math.round(pdf.size.height)]).toEqual([595, 842]);
  for (const text of ['Draft', 'Page 1 of 1', '5/5 (100%)', 'Exit B', '<b>bold</b> &', 'Confidential "</style>']) {
    expect(pdf.text).toContain(text);
  }
  expect(pdf.text.replaceAll(' ', '')).toContain('x'.repeat(400));
  expect(pdf.images).toMatchObject(Array(2).fill({ width: 600, height: 400 }));
  expect(pdf.colours).toContain('#0a6e4f');

  await preview.shareButton.click();
  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', await preview.html());
});

test('a section’s score leads to its answers, and the browser’s Back leaves a ready audit', async ({
  page,
  start,
  tabs,
}) => {
  const section = (name) => Array.from({ length: 1000 }, (_, index) => yesNo(`${name}${index}`));
  await start(organisationWith(template(...['a', 'b', 'c', 'd', 'e'].map(section))));
  await tabs.openAudit();
  await tabs.button('Complete').click();
  const review = new ReviewPage(page);
  await review.list.getByRole('button', { name: /^Section 5,/ }).click();
  await expect(review.answer('e0')).toBeInViewport();
  await review.answer('e1').click();
  await expect(card(page, 'e1')).toBeInViewport();

  await tabs.button('Complete').click();
  await review.markReady();
  await page.goBack();
  await expect(tabs.audit()).toContainText('Synced');
});
