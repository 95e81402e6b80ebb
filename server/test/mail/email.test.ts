import sharp from 'sharp';

import { ASSIGNED_ID, jpeg, submission } from '../fixtures';
import { startWithMail } from './mailHarness';

const calendarLines = (mail) =>
  String(mail.attachments.find(({ filename }) => filename === 'action.ics').content)
    .replaceAll('\r\n ', '')
    .split(/\r\n|\r|\n/);

const images = (mail) => mail.attachments.filter(({ contentType }) => contentType.startsWith('image/'));

async function submitWithPhotos(auditor, photos) {
  const listed = [];
  for (const { questionId = 'clear', ...photo } of photos) {
    listed.push({ ...(await auditor.upload(ASSIGNED_ID, photo)).photo, questionId });
  }
  await auditor.put(`/audits/${ASSIGNED_ID}`, submission({ clear: 'no' }, { photos: listed }));
}

test('the e-mail says all that is needed to act, in HTML and in plain text', async () => {
  const { smtp, id, put, update } = await startWithMail({ actionUrl: 'https://example.com/actions/{id}?a=1&b=2' });
  await update({ organisation: { code: 'ACME', logo: `${__dirname}/../../sample/logo.png` } });
  await put();
  const [mail] = smtp.messages;

  expect(mail.subject).toBe('Action: Move pallets from exit B (due 15 January 2027)');
  expect([mail.from, mail.to, mail.replyTo].flatMap(({ value }) => value)).toEqual([
    { name: 'ACME Ltd', address: 'audits@example.com' },
    { name: 'Warehouse lead', address: 'lead@example.com' },
    { name: 'Auditor', address: 'auditor@example.com' },
  ]);
  const facts = ['Move pallets from exit B', '15 January 2027', 'High', 'Four pallets block the escape route.'];
  facts.push('ACME north warehouse', 'W-1', 'Fire safety', 'Are the exits clear?', 'Raised by');
  for (const fact of facts) for (const body of [mail.text, mail.html]) expect(body).toContain(fact);
  expect(mail.text).toContain('Answer: No\n');
  expect(mail.text).toContain(`https://example.com/actions/${id}?a=1&b=2`);
  expect(mail.html).toContain(`href="https://example.com/actions/${id}?a=1&amp;b=2"`);
  expect(mail.html).toContain('background:#0A6E4F;color:#ffffff');
  expect(mail.html).toContain(`src="cid:${images(mail)[0].cid}"`);
  expect(calendarLines(mail)).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270115', 'SUMMARY:Due: Move pallets from exit B']),
  );
});

test('an action with no question, description, logo or link leaves those parts out', async () => {
  const { auditor, smtp, put } = await startWithMail();
  await submitWithPhotos(auditor, [{ questionId: null }]);
  await put({ questionId: null, description: '' });
  const [mail] = smtp.messages;
  expect(mail.html + mail.text).not.toMatch(/<img|<a |Question:|What to do|undefined|null|false/);
  expect(mail.html).toContain('ACME Ltd');
});

test('three of the question’s photos are shown, reduced and captioned, and the rest are counted', async () => {
  const { auditor, smtp, put } = await startWithMail();
  const captions = ['One', 'Two', 'Three', 'Four'].map((caption) => ({ caption }));
  captions[0].bytes = await jpeg(2048);
  await submitWithPhotos(auditor, [{ caption: 'Elsewhere', questionId: 'lit' }, ...captions]);
  await put();
  const [mail] = smtp.messages;

  const widths = await Promise.all(images(mail).map(async ({ content }) => (await sharp(content).metadata()).width));
  expect(widths).toEqual([960, 64, 64]);
  for (const { cid } of images(mail)) expect(mail.html).toContain(`src="cid:${cid}"`);
  for (const body of [mail.text, mail.html]) {
    expect(body).toMatch(/One.*Two.*Three.*1 more photo/s);
    expect(body).not.toMatch(/Elsewhere|Four(?! pallets)/);
  }
});

test('a photo that is missing or damaged does not stop the e-mail', async () => {
  const { auditor, services, smtp, put } = await startWithMail();
  await submitWithPhotos(auditor, [{ caption: 'Lost' }, { caption: 'Damaged' }, { caption: 'Whole' }]);
  const read = jest.spyOn(services.photoFiles, 'read');
  read.mockRejectedValueOnce(new Error('ENOENT')).mockResolvedValueOnce(Buffer.from('not a picture'));
  expect((await put()).notifyState).toBe('sent');
  expect(smtp.messages[0].text).toMatch(/photo-1.jpg: Whole\n\nThe audit report has 2 more photos/);
});

test('users’ text stays text in the HTML, the headers and the calendar file', async () => {
  const { auditor, smtp, put, update } = await startWithMail();
  const text = '"><u>$&</u>\r\nBcc: other@example.com\r\n.\r\nEND:VEVENT\rATTENDEE:x;y,z\u0007';
  const name = '"><u>, other@example.com';
  await update({
    organisation: { code: 'ACME', name },
    users: ['lead', 'auditor'].map((id) => ({ id, displayName: name })),
    subjects: [{ id: 'north', name, reference: name }],
  });
  await submitWithPhotos(auditor, [{ caption: text }]);
  await put({ title: text, description: text });
  const [mail] = smtp.messages;

  expect(mail.recipients).toEqual(['lead@example.com']);
  expect(mail.headers.has('bcc')).toBe(false);
  expect([mail.from, mail.to, mail.replyTo].map(({ value }) => value.map((each) => each.name))).toEqual(
    Array(3).fill([name]),
  );
  expect(mail.html).not.toContain('<u>');
  expect(mail.html).toContain('&quot;&gt;&lt;u&gt;$&amp;&lt;/u&gt;');
  expect(calendarLines(mail).filter((line) => /^(END:VEVENT|ATTENDEE|Bcc)|\p{Cc}/u.test(line))).toEqual(['END:VEVENT']);
});

test.each([
  ['Arabic', 'إزالة المنصات من أمام مخرج الطوارئ B2 قبل نهاية الوردية الليلية'],
  ['Hebrew', 'לפנות את יציאת החירום'],
  ['Japanese', '非常口の前のパレットを移動する'.repeat(8)],
  ['Persian, with its joiners', 'پالت\u200cها را جابه\u200cجا کنید'],
  ['emoji', '🧯'.repeat(120)],
  ['what looks like an encoded header', '=?UTF-8?B?SGVsbG8=?='],
])('a title in %s arrives unchanged', async (script, title) => {
  const { smtp, put } = await startWithMail();
  await put({ title });
  const [mail] = smtp.messages;
  const inSubject = /Arabic|Hebrew|Persian/.test(script) ? `\u202b${title}\u202c` : title;
  expect(mail.subject).toBe(`Action: ${inSubject} (due 15 January 2027)`);
  expect(mail.text).toContain(title);
  expect(/<h1 dir="auto"[^>]*>(.*)<\/h1>/.exec(mail.html)[1]).toBe(title);
  expect(calendarLines(mail)).toContain(`SUMMARY:Due: ${title}`);
});
