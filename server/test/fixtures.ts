import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

export const PASSWORD = 'a long passphrase';
export const ASSIGNED_ID = '7d3f0c52-5a0e-4b8e-9a53-0c1d2e3f4a5b';
export const NOW = '2027-01-06T09:00:00.000Z';

const yesNo = [
  { value: 'yes', label: 'Yes', score: 5 },
  { value: 'no', label: 'No', score: 0 },
];

export const fireTemplate = (version = 1) => ({
  id: 'fire',
  name: 'Fire safety',
  version,
  publishedAt: '2027-01-01T00:00:00Z',
  sections: [
    {
      id: 'exits',
      title: 'Exits',
      questions: [
        { id: 'clear', label: 'Are the exits clear?', type: 'radio', options: yesNo, mandatory: true },
        { id: 'why', label: 'What blocks them?', type: 'text', showIf: { questionId: 'clear', equals: 'no' } },
        { id: 'lit', label: 'Are the signs lit?', type: 'radio', options: yesNo },
        { id: 'notes', label: 'Notes', type: 'textarea' },
      ],
    },
  ],
});

/** Every organisation has the same ids, so that a query that forgets the organisation is caught. */
export const organisationFile = (code = 'ACME') => ({
  organisation: { code, name: `${code} Ltd`, pdfStyle: { primaryColor: '#0A6E4F' } },
  users: [
    { id: 'auditor', email: 'auditor@example.com', displayName: 'Auditor', role: 'auditor', password: PASSWORD },
    { id: 'second', email: 'second@example.com', displayName: 'Second auditor', role: 'auditor', password: PASSWORD },
    { id: 'lead', email: 'lead@example.com', displayName: 'Warehouse lead', role: 'admin' },
    { id: 'left', email: 'left@example.com', displayName: 'Former lead', password: PASSWORD, active: false },
  ],
  subjects: [{ id: 'north', type: 'location', name: `${code} north warehouse`, reference: 'W-1' }],
  templates: [fireTemplate()],
  audits: [
    {
      id: ASSIGNED_ID,
      templateId: 'fire',
      templateVersion: 1,
      subjectId: 'north',
      assignedTo: 'auditor',
      dueDate: '2027-02-01',
    },
  ],
});

export const submission = (values: object = { clear: 'yes' }, overrides: object = {}) => ({
  templateId: 'fire',
  templateVersion: 1,
  subjectId: 'north',
  updatedAt: NOW,
  answers: Object.entries(values).map(([questionId, value]) => ({
    id: randomUUID(),
    questionId,
    value,
    updatedAt: NOW,
  })),
  photos: [],
  ...overrides,
});

/** Noise, so that no two are alike. */
export const jpeg = (size = 64) =>
  sharp({
    create: {
      width: size,
      height: size,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .jpeg()
    .toBuffer();
