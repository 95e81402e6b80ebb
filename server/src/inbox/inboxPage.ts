import { countOf, localTime, markup, Markup } from '@site-audit/core';
import type { FastifyInstance } from 'fastify';

import { refusals } from '../errors';
import { isLoopback } from '../loopback';
import { calendarIn, type Inbox, type ReceivedMail } from './inbox';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";

const STYLE = new Markup(`
  * { box-sizing: border-box }
  body { margin: 0; background: #f1f5f9; color: #0f172a; font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
  header { display: flex; align-items: center; gap: 12px; height: 64px; padding: 0 16px; background: #00529b; color: #fff }
  h1 { margin: 0; font-size: 20px }
  h2 { margin: 0; font-size: 18px }
  header a { margin-left: auto; padding: 11px 16px; border-radius: 12px; background: #fff; font-weight: 600 }
  a { color: #00529b }
  header a, nav a { text-decoration: none }
  small { display: block; color: #475569; font-size: 14px }
  nav { max-height: 30vh; overflow: auto; background: #fff; border: solid #e2e8f0; border-width: 0 1px 1px 0 }
  nav a { display: block; padding: 12px 16px; border-bottom: 1px solid #e2e8f0; color: inherit; font-weight: 600 }
  nav small { font-weight: 400 }
  nav a[aria-current] { background: #eff6ff; box-shadow: inset 4px 0 #00529b }
  article { display: flex; flex-direction: column; height: calc(100vh - 64px) }
  article > div { padding: 12px 16px; background: #fff; border-bottom: 1px solid #e2e8f0 }
  iframe { flex: 1; width: 100%; border: 0 }
  pre { margin: 16px; white-space: pre-wrap }
  .empty { grid-column: 1 / -1; max-width: 420px; margin: 20vh auto; padding: 16px; text-align: center }
  @media (min-width: 768px) {
    main { display: grid; grid-template-columns: 320px 1fr }
    nav { max-height: calc(100vh - 64px) }
  }`);

function listEntry({ to, mail }: ReceivedMail, index: number, isOpen: boolean): Markup {
  return markup`<a href="/inbox?message=${index}" ${isOpen && markup`aria-current="true"`}>
    <small>${to} · ${mail.date && localTime(mail.date)}</small>${mail.subject}</a>`;
}

function readingPane({ to, mail }: ReceivedMail): Markup {
  const calendar = calendarIn(mail)?.content.toString('base64');
  return markup`<article><div><h2>${mail.subject}</h2>
    <small>To ${to}${mail.replyTo && ` · Replies go to ${mail.replyTo.value[0]?.address}`}
      ${calendar && markup`· <a download="action.ics" href="data:text/calendar;base64,${calendar}">Calendar file</a>`}
    </small></div>
    ${mail.html ? markup`<iframe title="The e-mail" sandbox="allow-popups" srcdoc="${mail.html}"></iframe>` : markup`<pre>${mail.text}</pre>`}
  </article>`;
}

function inboxPage(messages: Inbox['messages'], open: ReceivedMail | undefined): string {
  const entries = messages.map((message, index) => listEntry(message, index, message === open)).reverse();
  const empty = markup`<div class="empty"><h2>No e-mail yet</h2>
    <p>Raise an action in an audit, mark the audit ready and sync. Its e-mail arrives here and goes no further.</p></div>`;
  return markup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <title>Inbox · Site Audit</title><link rel="icon" href="data:,"><style>${STYLE}</style></head><body>
    <header><h1>Inbox</h1>${countOf(messages.length, 'message')}<a href="/inbox">Refresh</a></header>
    <main>${open ? markup`<nav aria-label="Messages">${entries}</nav>${readingPane(open)}` : empty}</main>
    </body></html>`.source;
}

/** The page needs no sign-in, so it stays on this machine even when the demo is open to the network. */
export function serveInboxPage(app: FastifyInstance, { messages }: Inbox): void {
  app.get<{ Querystring: { message?: string } }>('/inbox', (request, reply) => {
    if (!isLoopback(request.ip)) throw refusals.notFound('page');
    return reply
      .type('text/html; charset=utf-8')
      .headers({ 'content-security-policy': POLICY, 'cache-control': 'no-store' })
      .send(inboxPage(messages, messages[Number(request.query.message)] ?? messages.at(-1)));
  });
}
