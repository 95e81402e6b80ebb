import {
  formatDay,
  formatScore,
  isBlank,
  localDay,
  markup,
  percentage,
  SUBJECT_TYPE_LABELS,
  type Markup,
  type Tally,
} from '@site-audit/core';

import type { Report } from './loadReport';
import type { Outline } from './outline';

/** Facts without a value are left out. */
export function facts(pairs: [name: string, value: string | null | undefined][]): Markup {
  const given = pairs.filter(([, value]) => !isBlank(value));
  return markup`<dl>${given.map(([name, value]) => markup`<div><dt>${name}</dt><dd dir="auto">${value}</dd></div>`)}</dl>`;
}

const dayOf = (instant: string | null) => instant && formatDay(localDay(new Date(instant)));

export function opening({ audit, auditorName, organisation, logo, outline }: Report, isDraft: boolean): Markup {
  const image = logo && markup`<img alt="${organisation.name} logo" src="data:image/png;base64,${logo}">`;
  return markup`
<header>${image}<div>
  <strong dir="auto">${organisation.name}</strong><p class="quiet" dir="auto">${organisation.pdfStyle.headerText}</p>
</div></header>
<div class="brand">
  <h1 dir="auto">${audit.subjectName}</h1>
  <p><bdi>${audit.templateName}</bdi> · version ${audit.templateVersion}</p>
</div>
${isDraft && markup`<p class="notice warning"><b>Draft</b> · This report has not been marked ready, and may change.</p>`}
${facts([
  ['Subject type', SUBJECT_TYPE_LABELS[audit.subjectType]],
  ['Reference', audit.subjectReference],
  ['Auditor', auditorName],
  ['Answered', `${outline.tally.answered} of ${outline.tally.visible}`],
  ['Started', dayOf(audit.startedAt)],
  ['Completed', dayOf(audit.readyAt)],
  ['Due', audit.dueDate && formatDay(audit.dueDate)],
])}`;
}

function scoreCells(title: string, tally: Tally): Markup {
  const percent = percentage(tally);
  const bar = percent !== null && markup`<div><div style="width:${Math.max(0, percent)}%"></div></div>`;
  return markup`<th scope="row" dir="auto">${title}</th><td class="figure">${tally.answered} of ${tally.visible}</td>
<td class="bar">${bar}</td><td class="figure">${formatScore(tally)}</td>`;
}

export function scoreTable({ sections, tally }: Outline): Markup {
  return markup`
<h2>Score by section</h2>
<table>
<thead><tr><th>Section</th><th class="figure">Answered</th><td class="bar"></td><th class="figure">Score</th></tr></thead>
<tbody>
${sections.map((section) => markup`<tr>${scoreCells(section.title, section.tally)}</tr>`)}
<tr class="total">${scoreCells('Total', tally)}</tr>
</tbody>
</table>`;
}
