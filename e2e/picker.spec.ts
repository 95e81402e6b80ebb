import { expect, test } from './support/fixtures';
import { organisationWith, template, yesNo } from './support/organisation';

test('a picker’s results start at the top and are in reading order, also after scrolling', async ({
  page,
  start,
  tabs,
}) => {
  const names = Array.from({ length: 300 }, (_, index) => `${index % 2 ? 'Pump' : 'Valve'} ${100 + index}`);
  const subjects = names.map((name) => ({ id: name, type: 'asset', name, reference: '' }));
  await start(organisationWith(template([yesNo('a')]), { audits: 0, subjects }));
  await tabs.button('New report').click();
  await page.getByRole('radio', { name: 'Fire safety walk' }).click();
  const search = page.getByRole('searchbox', { name: 'Search subjects' });
  const results = page.getByRole('radiogroup', { name: 'Subject' }).getByRole('radio');

  async function expectResults(query) {
    await search.fill(query);
    const wanted = names.filter((name) => name.includes(query)).sort();
    const firstFive = async () => (await results.allInnerTexts()).slice(0, 5).map((text) => text.split('\n')[0]);
    await expect.poll(firstFive).toEqual(wanted.slice(0, 5));
    await expect(results.first()).toBeInViewport();
  }

  for (const query of ['Valve', 'Valve 234', 'Pump 1']) await expectResults(query);
  await results.first().hover();
  await page.mouse.wheel(0, 1500);
  await expect(results.filter({ hasText: 'Pump 151' })).toBeInViewport();
  await expectResults('Pump');
});
