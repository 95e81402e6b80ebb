// Builders for the import file that a test's stand-in starts from.
export const SIGN_IN = { orgCode: 'ACME', email: 'auditor@example.com', password: 'a long passphrase' };

export const auditId = (number = 1) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const options = (scores) => Object.entries(scores).map(([label, score]) => ({ value: label, label, score }));

export const question = (id, type, rest = {}) => ({ id, label: `Question ${id}`, type, ...rest });

export const yesNo = (id, rest = {}) => question(id, 'radio', { options: options({ Yes: 5, No: 0 }), ...rest });

/** Each argument is one section's questions. */
export const template = (...sections) => ({
  id: 'walk',
  name: 'Fire safety walk',
  version: 1,
  publishedAt: '2027-01-01T00:00:00Z',
  sections: sections.map((questions, index) => ({ id: `s${index + 1}`, title: `Section ${index + 1}`, questions })),
});

/** One auditor, one assignee and `audits` assignments of the checklist, whose ids are `auditId(1)` onwards. */
export function organisationWith(checklist, { audits = 1, ...rest } = {}) {
  return {
    organisation: {
      code: SIGN_IN.orgCode,
      name: 'Acme Logistics',
      pdfStyle: { primaryColor: '#0A6E4F', headerText: 'Compliance report', footerText: 'Confidential' },
    },
    users: [
      { id: 'auditor', email: SIGN_IN.email, displayName: 'Site auditor', role: 'auditor', password: SIGN_IN.password },
      { id: 'lead', email: 'lead@example.com', displayName: 'Warehouse lead', role: 'auditor' },
    ],
    subjects: [{ id: 'north', type: 'location', name: 'North warehouse', reference: 'W-1' }],
    templates: [checklist],
    audits: Array.from({ length: audits }, (_, index) => ({
      id: auditId(index + 1),
      templateId: checklist.id,
      templateVersion: checklist.version,
      subjectId: 'north',
      assignedTo: 'auditor',
      dueDate: '2099-02-01',
    })),
    ...rest,
  };
}
