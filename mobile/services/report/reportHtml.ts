import { countOf, cutToLength, formatDay, isEditable, localDay, markup, type Markup } from '@site-audit/core';

import type { Report } from './loadReport';
import { ABSENCES, actionSection, answerSection, otherPhotos } from './reportBody';
import { reportStyle } from './reportStyle';
import { opening, scoreTable } from './reportSummary';

const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

/** File names are cut at 60 characters, and the date and "Draft" must survive that. */
const NAME_LENGTH = 40;

/** Such as `North warehouse - Fire safety walk 2027-01-15`. */
export function reportFileName({ audit, madeOn }: Report): string {
  const name = cutToLength(`${audit.subjectName} - ${audit.templateName}`, NAME_LENGTH).replace(/[\s-]+$/, '');
  const day = audit.readyAt ? localDay(new Date(audit.readyAt)) : madeOn;
  return `${name} ${day}${isEditable(audit.status) ? ' (Draft)' : ''}`;
}

/** Said on the first page, so that nobody has to find the gaps to learn of them. */
function absentPhotoNotes({ images }: Report): Markup[] {
  const absences = [...images.values()].flatMap((image) => ('absent' in image ? [image.absent] : []));
  return [...new Set(absences)].map((reason) => {
    const count = countOf(absences.filter((each) => each === reason).length, 'photo is', 'photos are');
    return markup`<p class="notice warning">${count} ${ABSENCES[reason]}. See the marked gaps below.</p>`;
  });
}

/** One self-contained document, laid out for A4 in print and for the width at hand on a screen. */
export function reportHtml(report: Report): string {
  const { audit, organisation, outline, madeOn } = report;
  const { pdfStyle } = organisation;
  const isDraft = isEditable(audit.status);
  return markup`<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${reportFileName(report)}</title>
<style>${reportStyle(pdfStyle, isDraft)}</style>
</head>
<body>
${opening(report, isDraft)}
${absentPhotoNotes(report)}
${pdfStyle.showScores && scoreTable(outline)}
${outline.sections.map((section) => answerSection(report, section))}
${otherPhotos(report)}
${actionSection(report)}
<footer><p dir="auto">${pdfStyle.footerText}</p><p>Audit ${audit.id} · PDF made on ${formatDay(madeOn)}</p></footer>
</body>
</html>`.source;
}
