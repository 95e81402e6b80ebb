import { localDay, type Checklist, type Organisation } from '@site-audit/core';

import type { Session } from '../account/accounts';
import type { Workspace } from '../account/workspace';
import { AppError } from '../errors';
import { logoPath } from '../photos/photoFiles';
import type { LocalAction } from '../store/actions';
import { readAttachments } from '../store/attachments';
import { readAudit, type LocalAudit } from '../store/auditQueries';
import { readDownload } from '../store/downloads';
import { outlineAudit, type Outline } from './outline';
import { embedPhotos, type ReportImage } from './reportImages';

/** All that the PDF shows. */
export interface Report {
  audit: LocalAudit;
  auditorName: string;
  organisation: Organisation;
  /** A PNG in base64. */
  logo: string | null;
  checklist: Checklist;
  outline: Outline;
  actions: LocalAction[];
  /** By photo id. */
  images: ReadonlyMap<string, ReportImage>;
  /** The local day on which the report was made. */
  madeOn: string;
}

/** The answers are the editor's, as on Review, so the two agree even while a change is not saved. */
async function readAnswers({ openAudits }: Workspace, auditId: string) {
  const lease = openAudits.lease(auditId);
  try {
    return (await lease.opened).editor;
  } finally {
    lease.release();
  }
}

/** Uses only what is on the device. */
export async function loadReport({ workspace, user }: Session, auditId: string, signal?: AbortSignal): Promise<Report> {
  const { store, device } = workspace;
  await workspace.photos.flush(auditId);
  await workspace.autosave.flush(auditId);
  const { sheet, state } = await readAnswers(workspace, auditId);
  const [audit, attachments, organisation, logoUrl] = await store.read((scope) =>
    Promise.all([
      readAudit(scope, auditId),
      readAttachments(scope, auditId),
      readDownload(scope, 'organisation'),
      readDownload(scope, 'logo'),
    ]),
  );
  if (!organisation)
    throw new AppError('Your organisation’s style isn’t on this device. Refresh when you have a connection.');
  return {
    audit,
    auditorName: user.displayName,
    organisation,
    checklist: sheet.checklist,
    outline: outlineAudit(sheet, state.getState(), attachments),
    actions: attachments.actions,
    logo: logoUrl === null ? null : await device.files.readBase64(logoPath(store)),
    images: await embedPhotos(workspace, attachments.photos, { signal }),
    madeOn: localDay(device.clock.now()),
  };
}
