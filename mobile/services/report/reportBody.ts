import { formatDay, formatPoints, formatScore, isBlank, markup, PRIORITY_LABELS, type Markup } from '@site-audit/core';

import { scoreTone } from '../../config/scoreTone';
import type { LocalAction } from '../store/actions';
import type { LocalPhoto } from '../store/photos';
import type { Report } from './loadReport';
import type { OutlinedAnswer, OutlinedSection } from './outline';
import type { ReportImage } from './reportImages';
import { facts } from './reportSummary';

/** A longer answer goes under its question, where it has the page's whole width. */
const SHORT_ANSWER_LENGTH = 80;
/** More photos than this may run over a page, as keeping them together would leave too much of one blank. */
const PHOTOS_KEPT_TOGETHER = 3;

export const ABSENCES = {
  missing: 'missing from this device',
  leftOut: 'left out to keep this PDF small enough to make',
};

function figure({ caption }: LocalPhoto, image: ReportImage = { absent: 'missing' }): Markup {
  const picture =
    'base64' in image
      ? markup`<img alt="${isBlank(caption) ? 'Photo' : caption}" src="data:image/jpeg;base64,${image.base64}">`
      : markup`<p class="absent" dir="ltr">Photo ${ABSENCES[image.absent]}.</p>`;
  return markup`<figure>${picture}${!isBlank(caption) && markup`<figcaption dir="auto">${caption}</figcaption>`}</figure>`;
}

/** The row takes its direction from the first text with no `dir` of its own, which is the question. */
function entry({ images }: Report, line: Markup, photos: LocalPhoto[], isLong = false): Markup {
  const figures = photos.map((photo) => figure(photo, images.get(photo.id)));
  const isWhole = photos.length <= PHOTOS_KEPT_TOGETHER;
  return markup`
<article dir="auto" class="${isWhole && 'whole'} ${isLong && 'long'}"><div class="line ${!isWhole && 'lead'}">${line}</div>${
    figures.length > 0 && markup`<div class="under">${figures}</div>`
  }</article>`;
}

function question(number: number | null, label: string, answer: Markup): Markup {
  return markup`<span class="number">${number}</span><div class="pair"><h3>${label}</h3>${answer}</div>`;
}

function answerEntry(report: Report, { item, text, score, attachments }: OutlinedAnswer): Markup {
  const answer = text
    ? markup`<p class="answer" dir="auto">${text}</p>`
    : markup`<p class="quiet" dir="ltr">Not answered</p>`;
  const mark =
    report.organisation.pdfStyle.showScores &&
    markup`<span class="mark">${score && markup`<span dir="ltr" class="pill ${scoreTone(score)}">${formatPoints(score)}</span>`}</span>`;
  const line = markup`${question(item.number, item.question.label, answer)}${mark}`;
  return entry(report, line, attachments.photos, text.length > SHORT_ANSWER_LENGTH);
}

export function answerSection(report: Report, { title, tally, answers }: OutlinedSection): Markup {
  const isScored = report.organisation.pdfStyle.showScores && tally.maxScore > 0;
  return markup`
<section style="--rows:${answers.length}">
<h2 dir="auto"><span>${title}</span>${isScored && markup`<span dir="ltr">${formatScore(tally)}</span>`}</h2>
${answers.map((answer) => answerEntry(report, answer))}
</section>`;
}

/** Photos that belong to no visible answer. They are sent with the audit, so its record shows them too. */
export function otherPhotos(report: Report): Markup | false {
  const { hidden, unlinked } = report.outline;
  const note = markup`<p class="quiet" dir="ltr">Hidden by another answer</p>`;
  const groups = [
    ...hidden.map(({ item, attachments }) => ({
      line: question(item.number, item.question.label, note),
      ...attachments,
    })),
    { line: question(null, 'Not linked to a question', markup``), ...unlinked },
  ].filter(({ photos }) => photos.length > 0);
  return (
    groups.length > 0 && markup`<h2>Other photos</h2>${groups.map(({ line, photos }) => entry(report, line, photos))}`
  );
}

function actionEntry({ checklist }: Report, action: LocalAction, index: number): Markup {
  const linked = checklist.byId.get(action.questionId ?? '');
  const priority = markup`<span class="pill neutral">${PRIORITY_LABELS[action.priority]} priority</span>`;
  return markup`
<article class="action whole">
<div class="line"><span class="number">A${index + 1}</span><h3 dir="auto">${action.title}</h3>${priority}</div>
<div class="under"><p dir="auto">${action.description.trim()}</p>${facts([
    ['Assignee', action.assigneeName],
    ['Due date', formatDay(action.dueDate)],
    [`Question ${linked?.number}`, linked?.question.label],
  ])}</div>
</article>`;
}

export function actionSection(report: Report): Markup {
  const entries = report.actions.map((action, index) => actionEntry(report, action, index));
  return markup`<h2>Actions</h2>${entries.length > 0 ? entries : markup`<article class="quiet">No actions were raised.</article>`}`;
}
