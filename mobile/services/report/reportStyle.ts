import { cutToLength, fitsLength, HEX_COLOUR, Markup, textColourOn, type PdfStyle } from '@site-audit/core';

import { colours, tones } from '../../config/tokens';

/** What fits on one line of a page's margin. The body of the document has the whole text. */
const MARGIN_LENGTH = 100;

/** Spelt out in escapes, so that no text can end the string, the rule or the style element. */
function marginText(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  const fitted = fitsLength(line, MARGIN_LENGTH) ? line : `${cutToLength(line, MARGIN_LENGTH)}…`;
  return `"${fitted.replace(/[^a-z0-9]/giu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;
}

const FONT = `-apple-system, 'Segoe UI', Roboto, Inter, 'Helvetica Neue', Arial, sans-serif`;
const IN_MARGIN = `font: 7.5pt ${FONT}; color: ${colours.muted}; unicode-bidi: plaintext;`;

/** WebKit has no margin boxes, so nothing that the report must show is only here. */
function pageRules({ headerText, footerText }: PdfStyle, isDraft: boolean): string {
  return `
@page {
  size: A4; margin: 17mm 14mm;
  @top-left { content: ${marginText(headerText)}; text-align: left; ${IN_MARGIN} }
  @bottom-left { content: ${marginText(footerText)}; text-align: left; ${IN_MARGIN} }
  @bottom-right {
    content: "${isDraft ? 'Draft · ' : ''}Page " counter(page) " of " counter(pages); white-space: nowrap; ${IN_MARGIN}
  }
}
@page :first { margin-top: 14mm; @top-left { content: ""; } }`;
}

const TONE_RULES = Object.entries(tones)
  .map(([name, { ink, soft, line }]) => `.${name} { color: ${ink}; background: ${soft}; border-color: ${line}; }`)
  .join('\n');

/** A client's colour may be pale, so it fills and underlines, and is never the colour of text. */
const layoutRules = (brand: string) => `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { font: 12.5px/1.4 ${FONT}; color: ${colours.ink}; -webkit-text-size-adjust: 100%; }
body { margin: 0; word-wrap: break-word; overflow-wrap: anywhere; }
h1, h2, h3, p, dl, dd, figure { margin: 0; }
p[dir], figcaption, h3 { white-space: pre-line; }
.quiet, .pair h3, dt, figcaption, footer, thead th { color: ${colours.muted}; }
.brand, h2 { background: ${brand}; color: ${textColourOn(brand)}; }

header { display: flex; align-items: center; justify-content: space-between; gap: 1.5rem; margin-bottom: 1.1rem; }
header img { flex: none; max-width: 45%; max-height: 4.6rem; }
header img + div { text-align: right; }
header strong { display: block; font-size: 1.15rem; }
.brand { padding: 1.3rem 1.5rem; border-radius: 0.7rem; }
h1 { font-size: 2rem; line-height: 1.2; margin-bottom: 0.25rem; }
.notice { display: block; margin-top: 0.7rem; padding: 0.5rem 0.9rem; border: 1px solid; border-radius: 0.5rem; }
dl { display: flex; flex-wrap: wrap; margin-top: 0.4rem; }
dl > div { width: 25%; padding: 0.7rem 1rem 0 0; }
dt, thead th, figcaption, footer { font-size: 0.88rem; font-weight: 400; }
dd { font-weight: 600; }
dd[dir] { text-align: left; }

h2 { display: flex; justify-content: space-between; gap: 1rem; margin-top: 1.6rem; padding: 0.45rem 0.8rem;
  border-radius: 0.4rem; font-size: 1.1rem; }
h2 > :first-child { flex: 1; }
h2, thead, .lead { break-after: avoid; page-break-after: avoid; }
h2, tr, figure, .line, .whole, footer { break-inside: avoid; page-break-inside: avoid; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.4rem 0.8rem; border-bottom: 1px solid ${colours.line}; text-align: left; font-weight: 400; }
.figure { width: 1%; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.total > * { border-bottom: 2px solid ${brand}; font-size: 1.1rem; font-weight: 700; }
.bar { width: 22%; }
.bar div { height: 0.45rem; border-radius: 1rem; background: ${colours.line}; overflow: hidden; }
.bar div div { background: ${brand}; }

article { padding: 0.45rem 0.8rem; border-bottom: 1px solid ${colours.line}; }
.line { display: flex; align-items: baseline; gap: 0.7rem; }
.number { flex: none; min-width: 2.1rem; color: ${colours.muted}; font-variant-numeric: tabular-nums; }
.pair { flex: 1; min-width: 0; display: flex; align-items: baseline; gap: 0.15rem 1.2rem; }
.pair > :first-child { flex: 3; }
.pair > p { flex: 2; text-align: -webkit-match-parent; text-align: match-parent; }
.long .pair { display: block; }
h3 { font-size: 1rem; font-weight: 400; }
.answer, .action h3 { font-weight: 600; }
.long .answer { margin-top: 0.15rem; font-weight: 400; text-align: start; }
.mark { flex: none; min-width: 3.6rem; text-align: end; }
.pill { padding: 0.05rem 0.45rem; border: 1px solid; border-radius: 0.4rem; font-size: 0.88rem; font-weight: 600;
  white-space: nowrap; }
.under { margin-top: 0.3rem; margin-inline-start: 2.8rem; }
.action { padding-top: 0.7rem; padding-bottom: 0.7rem; }
.action h3 { flex: 1; }
.action dl { margin-top: 0; }
.action dl > div { padding-top: 0.2rem; }
.action dl > :nth-child(3) { width: 50%; }

figure { display: inline-block; width: 33.33%; padding: 0.2rem 0 0.3rem; padding-inline-end: 0.6rem; vertical-align: top; }
figure img, .absent { display: block; width: 100%; height: 11rem; border-radius: 0.4rem; background: ${colours.page}; }
figure img { object-fit: contain; }
.absent { height: auto; padding: 0.8rem; border: 1px dashed ${colours.faint}; color: ${colours.muted}; }
figcaption { margin-top: 0.2rem; }
footer { margin-top: 1.6rem; padding-top: 0.6rem; border-top: 2px solid ${brand}; }

@media screen {
  html { font-size: 14px; background: ${colours.pressed}; }
  body { max-width: 210mm; min-height: 100vh; margin: 0 auto; padding: 14mm; background: ${colours.surface}; }
  /* Laid out only as it comes into view, which spares a long report's preview most of its wait. */
  section { content-visibility: auto; contain-intrinsic-height: auto calc(var(--rows) * 3rem + 4rem); }
}
@media screen and (max-width: 600px) {
  body { padding: 16px; }
  h1 { font-size: 1.6rem; }
  dl > div, figure { width: 50%; }
  .action dl > :nth-child(3) { width: 100%; }
  .pair { display: block; }
  .bar { display: none; }
  th, td, article { padding-left: 0.3rem; padding-right: 0.3rem; }
  td.figure { padding-left: 0.6rem; }
  .number { min-width: 1.5rem; }
  .mark { min-width: 0; }
  .under { margin-inline-start: 2.2rem; }
  figure img { height: 7.5rem; }
}`;

export function reportStyle(style: PdfStyle, isDraft: boolean): Markup {
  const brand = HEX_COLOUR.test(style.primaryColor) ? style.primaryColor : colours.primary;
  return new Markup([pageRules(style, isDraft), layoutRules(brand), TONE_RULES].join('\n'));
}
