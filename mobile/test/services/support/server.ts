import { buildApp } from '../../../../server/src/app';
import { retireTemplate } from '../../../../server/src/commands/retire';
import { separateCommits } from '../../../../server/src/db/commits';
import { importOrganisation } from '../../../../server/src/import/importOrganisation';
import { MAIL_TIMINGS } from '../../../../server/src/mail/mailOptions';
import type { MailError, MailMessage } from '../../../../server/src/mail/transport';
import { memoryServices, type MemoryServices } from '../../../../server/src/standIn/memoryServices';
import { NOW, organisationFile } from '../../../../server/test/fixtures';

export interface TestRequest {
  method: string;
  path: string;
  /** Such as `PUT /audits/<id>`. */
  line: string;
  /** The id of the photo, audit or action that it is about. */
  id?: string;
  headers: Record<string, string>;
  body?: string | FormData;
  /** Parsed from a JSON body. */
  json?;
}

/** The real server in this process, with no socket, a clock that a test moves, and a mailbox. */
export class TestServer {
  time = Date.parse(NOW);
  services: MemoryServices;
  app: ReturnType<typeof buildApp>;
  /** What the mail server accepted. */
  readonly emails: MailMessage[] = [];
  /** While set, the mail server refuses everything with it. */
  mailFault: MailError | null = null;
  private process: { stepsLeft: number };

  /** `source` is an import file, or what `services.snapshot()` gave. */
  static async start(source: object | Buffer = organisationFile()) {
    const server = new TestServer();
    const snapshot = Buffer.isBuffer(source) ? source : undefined;
    server.services = await memoryServices({ snapshot, now: () => new Date(server.time) });
    if (!snapshot) await importOrganisation(server.services, source);
    await server.restart();
    return server;
  }

  /** Keeps the data and nothing else. */
  async restart() {
    await this.app?.close();
    const process = (this.process = { stepsLeft: Infinity });
    const step = <Value>(value: Value) => {
      if (process.stepsLeft-- <= 0) throw new Error('The server was killed.');
      return value;
    };
    const send = async (message: MailMessage) => {
      if (step(this.mailFault)) throw this.mailFault;
      this.emails.push(message);
    };
    const db = this.services.db.withPlugin({
      transformQuery: ({ node }) => step(node),
      transformResult: async ({ result }) => step(result),
    });
    const services = { ...this.services, db, commit: separateCommits(db) };
    // However busy the machine is, no send counts as a stall, so that a run repeats exactly.
    const timings = { sweepMs: 0, briefReplyMs: MAIL_TIMINGS.replyMs };
    this.app = buildApp(services, { mail: { transport: { send }, timings } });
    await this.app.ready();
  }

  /**
   * Kills the server after this many more steps, until `restart`. A step is the start or the end of a query, or an
   * e-mail. Its open transaction is rolled back, and it does nothing more.
   */
  killAfter(steps: number) {
    this.process.stepsLeft = steps;
  }

  async close() {
    await this.app.close();
    await this.services.db.destroy();
  }

  /** Imports these lists into ACME, or a whole file if it names its organisation. */
  update(lists: object) {
    return importOrganisation(this.services, { organisation: { code: 'ACME' }, ...lists });
  }

  retire(templateId: string, version: number, reason: string) {
    return retireTemplate(this.services, { orgCode: 'ACME', templateId, version, reason });
  }

  async answer({ method, path, headers, body }: TestRequest): Promise<Response> {
    const form = body instanceof FormData ? new Response(body) : null;
    const reply = await this.app.inject({
      method: method as 'GET',
      url: path,
      headers: form ? { ...headers, 'content-type': form.headers.get('content-type') } : headers,
      payload: form ? Buffer.from(await form.arrayBuffer()) : (body as string),
    });
    const init = { status: reply.statusCode, headers: reply.headers as Record<string, string> };
    return new Response(reply.rawPayload.length > 0 ? reply.rawPayload : null, init);
  }

  /** Every stored submission, oldest first. */
  async revisions(auditId?: string) {
    const rows = await this.services.db.selectFrom('revisions').selectAll().orderBy('number').execute();
    return rows
      .filter((row) => !auditId || row.auditId === auditId)
      .map((row) => ({ ...row, ...JSON.parse(row.content) }));
  }

  async photos() {
    const rows = await this.services.db.selectFrom('photos').selectAll().execute();
    return Promise.all(rows.map(async (row) => ({ ...row, bytes: await this.services.photoFiles.read(row.sha256) })));
  }

  actions() {
    return this.services.db.selectFrom('actions').selectAll().execute();
  }
}
