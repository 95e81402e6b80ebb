import { formatDay, markup, PRIORITY_LABELS, textColourOn, type Markup, type Priority } from '@site-audit/core';

import { linesOf, oneLine } from '../plainText';
import type { Assignment } from './assignment';
import type { AssignmentImages, InlineImage } from './images';
import { answerText, CALENDAR_HINT, details, photosLeftOutNote, subjectLine } from './wording';

// Tables and inline styles throughout, because mail apps drop style sheets and Outlook knows no other layout.

const INK = '#0f172a';
const MUTED = '#475569';
const RULE = '#e2e8f0';
const CARD_WIDTH = 600;
const GUTTER = 24;
const PHOTO_BOX = { width: CARD_WIDTH - 2 * GUTTER, height: 520 };
const FONT = `font-family:-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`;
const LAYOUT = markup`role="presentation" cellpadding="0" cellspacing="0" border="0"`;

const PRIORITY_COLOURS: Record<Priority, string> = {
  high: 'background:#ffe4e6;color:#9f1239',
  medium: 'background:#fef3c7;color:#92400e',
  low: 'background:#e2e8f0;color:#334155',
};

/** Each line takes the direction of its own script. */
const prose = (text: string) => linesOf(text).map((line) => markup`<div dir="auto">${line || markup`<br>`}</div>`);

/** A name inside an English line, which must not reorder the words around it. */
const phrase = (text: string) => markup`<span dir="auto">${oneLine(text)}</span>`;

const label = (text: string) =>
  markup`<div style="padding-bottom:6px;font-size:13px;line-height:18px;font-weight:600;color:${MUTED}">${text}</div>`;

const block = (content: Markup) => markup`<tr><td style="padding:0 ${GUTTER}px ${GUTTER}px">${content}</td></tr>`;

function masthead({ organisation }: Assignment, logo: InlineImage | null): Markup {
  const brand = logo
    ? markup`<img src="cid:${logo.attachment.cid}" alt="${organisation.name}" width="${Math.ceil(logo.width / 2)}"
        height="${Math.ceil(logo.height / 2)}" style="display:block;border:0">`
    : phrase(organisation.name);
  return markup`<tr><td style="padding:18px ${GUTTER}px;font-size:18px;font-weight:700">${brand}</td></tr>`;
}

function headline({ action, subject, organisation: { primaryColor } }: Assignment): Markup {
  const colour = textColourOn(primaryColor);
  return markup`<tr><td bgcolor="${primaryColor}" style="padding:${GUTTER}px;background:${primaryColor};color:${colour}">
    <div style="font-size:14px;line-height:20px">Action for you · ${phrase(subject.name)}</div>
    <h1 dir="auto" style="margin:6px 0 0;font-size:24px;line-height:31px;color:${colour}">${oneLine(action.title)}</h1>
  </td></tr>`;
}

function deadline({ action: { dueDate, priority } }: Assignment): Markup {
  return markup`<tr><td style="padding:${GUTTER}px"><table ${LAYOUT} width="100%"><tr>
    <td valign="top">${label('Due')}
      <div style="font-size:19px;line-height:28px;font-weight:700">${formatDay(dueDate)}</div></td>
    <td valign="top" align="right" width="96">${label('Priority')}
      <span style="display:inline-block;padding:4px 12px;border-radius:8px;font-size:14px;line-height:20px;
        font-weight:700;${PRIORITY_COLOURS[priority]}">${PRIORITY_LABELS[priority]}</span></td>
  </tr></table></td></tr>`;
}

function button(link: string, colour: string): Markup {
  return markup`<table ${LAYOUT} width="100%"><tr>
    <td align="center" bgcolor="${colour}" style="border-radius:12px;background:${colour};mso-padding-alt:13px">
      <a href="${link}" style="display:block;padding:13px 20px;font-weight:700;text-decoration:none;
        color:${textColourOn(colour)}">Open the action</a>
    </td></tr></table>`;
}

function findingPanel(finding: NonNullable<Assignment['finding']>): Markup {
  return markup`${label('What the audit found')}<table ${LAYOUT} width="100%" style="table-layout:fixed"><tr>
    <td style="padding:14px 16px;border:1px solid ${RULE};border-radius:12px;background:#f8fafc">
      ${prose(finding.question.label)}
      <div style="padding-top:4px;font-weight:700">${prose(answerText(finding))}</div>
    </td></tr></table>`;
}

function figure({ attachment, width, height, caption }: AssignmentImages['photos'][number]): Markup {
  const shownWidth = Math.round(width * Math.min(1, PHOTO_BOX.width / width, PHOTO_BOX.height / height));
  const words = oneLine(caption);
  return markup`<img src="cid:${attachment.cid}" alt="${words || 'Photo from the audit'}" width="${shownWidth}"
      style="display:block;width:100%;max-width:${shownWidth}px;height:auto;border:0;border-radius:12px">
    ${words && markup`<div style="padding-top:8px;font-size:14px;line-height:20px;color:${MUTED}">${phrase(words)}</div>`}`;
}

function detailTable(assignment: Assignment): Markup {
  const cell = `padding:10px 0;border-top:1px solid ${RULE};font-size:15px;line-height:21px;vertical-align:top`;
  const rows = details(assignment).map(
    ([name, value]) => markup`<tr>
      <th scope="row" align="left" width="112" style="${cell};font-weight:400;color:${MUTED}">${name}</th>
      <td style="${cell};font-weight:600">${phrase(value)}</td></tr>`,
  );
  return markup`<tr><td style="padding:0 ${GUTTER}px 10px">
    <table cellpadding="0" cellspacing="0" border="0" width="100%" style="table-layout:fixed">${rows}</table></td></tr>`;
}

export function assignmentHtml(assignment: Assignment, images: AssignmentImages): string {
  const { action, subject, finding, link, auditor, organisation } = assignment;
  const leftOut = photosLeftOutNote(images);
  const preview = `${PRIORITY_LABELS[action.priority]} priority · ${subject.name} · ${action.description}`;
  return markup`<!doctype html>
<html lang="en-GB"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light only">
<title>${subjectLine(assignment)}</title>
</head><body style="margin:0;background:#f1f5f9">
<div style="display:none;max-height:0;overflow:hidden;mso-hide:all">${oneLine(preview)}</div>
<table ${LAYOUT} width="100%" style="background:#f1f5f9"><tr><td align="center" style="padding:16px 8px">
<!--[if mso]><table role="presentation" width="${CARD_WIDTH}"><tr><td><![endif]-->
<table ${LAYOUT} width="100%" style="max-width:${CARD_WIDTH}px;table-layout:fixed;border:1px solid ${RULE};
  border-radius:16px;background:#ffffff;${FONT};font-size:16px;line-height:24px;color:${INK};overflow-wrap:break-word">
${masthead(assignment, images.logo)}
${headline(assignment)}
${deadline(assignment)}
${action.description.trim() && block(markup`${label('What to do')}${prose(action.description)}`)}
${link && block(button(link, organisation.primaryColor))}
${finding && block(findingPanel(finding))}
${images.photos.map((photo) => block(figure(photo)))}
${leftOut && block(markup`<div style="font-size:14px;color:${MUTED}">${leftOut}</div>`)}
${detailTable(assignment)}
</table>
<div style="max-width:${PHOTO_BOX.width}px;padding:16px ${GUTTER}px 8px;${FONT};font-size:13px;line-height:20px;
  color:${MUTED};overflow-wrap:anywhere">
  Reply to this e-mail to reach ${phrase(auditor.displayName)}.<br>${CALENDAR_HINT}
</div>
<!--[if mso]></td></tr></table><![endif]-->
</td></tr></table>
</body></html>`.source;
}
