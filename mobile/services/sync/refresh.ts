import type { Api } from '../api/api';
import { logoPath } from '../photos/photoFiles';
import type { FileStore } from '../ports';
import { recordRefreshTime } from '../store/accounts';
import { reconcileAssignments } from '../store/assignments';
import { readEtags, readLogoState, saveDownload } from '../store/downloads';
import type { Store, Topic } from '../store/store';
import { dropUnusedTemplates, holdsUnusableTemplate, saveTemplates } from '../store/templates';

/** Every reply is in and checked before one transaction replaces anything. */
async function refreshLists(store: Store, api: Api, isInUse: (auditId: string) => boolean): Promise<void> {
  const etags = await store.read(readEtags);
  if (await store.read(holdsUnusableTemplate)) etags.delete('templates');
  const [audits, templates, subjects, users, organisation] = await Promise.all([
    api.getAssignments(etags.get('audits')),
    api.getTemplates(etags.get('templates')),
    api.getSubjects(etags.get('subjects')),
    api.getUsers(etags.get('users')),
    api.getOrganisation(etags.get('organisation')),
  ]);
  const changed: Topic = (templates ?? subjects ?? users ?? organisation) ? 'catalogue' : 'work';
  await store.write(
    async (scope) => {
      if (audits) await saveDownload(scope, 'audits', audits.body, audits.etag);
      if (subjects) await saveDownload(scope, 'subjects', subjects.body, subjects.etag);
      if (users) await saveDownload(scope, 'users', users.body, users.etag);
      if (organisation) await saveDownload(scope, 'organisation', organisation.body, organisation.etag);
      if (templates) {
        await saveDownload(scope, 'templates', null, templates.etag);
        await saveTemplates(scope, templates.body);
      }
      await reconcileAssignments(scope, isInUse);
      await dropUnusedTemplates(scope);
      await recordRefreshTime(scope);
    },
    [changed],
  );
}

async function refreshLogo(store: Store, api: Api, files: FileStore): Promise<void> {
  const { wanted, isHeld } = await store.read(readLogoState);
  if (isHeld) return;
  if (wanted) await files.write(logoPath(store), await api.getLogo());
  else await files.remove(logoPath(store));
  await store.write((scope) => saveDownload(scope, 'logo', wanted), ['catalogue']);
}

/** Calls that overlap share one refresh. */
export function createRefresh(store: Store, api: Api, files: FileStore, isInUse: (auditId: string) => boolean) {
  let running: Promise<void> | null = null;
  return (): Promise<void> =>
    (running ??= refreshLists(store, api, isInUse)
      .then(() => refreshLogo(store, api, files))
      .finally(() => (running = null)));
}
