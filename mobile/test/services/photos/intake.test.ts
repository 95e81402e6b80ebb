import { deleteAudit, markReady } from '../../../services/editing/auditCommands';
import { deletePhoto, latestCaption, typeCaption } from '../../../services/photos/photoCommands';
import { lockAudit } from '../../../services/store/auditChanges';
import { ASSIGNED_ID, MINUTE, settle, signedIn } from '../support';

const TARGET = { auditId: ASSIGNED_ID, questionId: 'clear' };

async function start() {
  const world = await signedIn();
  const { device } = world;
  return {
    ...world,
    shots: async (count: number) => Promise.all(Array.from({ length: count }, async () => (await device.shoot()).uri)),
    notAnImage: () => device.disk.addTemporary(Buffer.from('Meeting notes')),
    incoming: () => device.workspace.photos.state.getState().incoming,
    files: () => [...device.disk.documents.keys()].filter((path) => !path.endsWith('logo.png')).sort(),
  };
}

const filesOf = (photos) => photos.flatMap((photo) => [photo.localUri, photo.thumbnailUri]).sort();

describe('adding', () => {
  test('a first photo starts the audit, is queued, and leaves only its two files', async () => {
    const { auditor, files, device } = await start();
    await auditor.addPhoto(ASSIGNED_ID);
    expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ status: 'in_progress' });
    expect((await auditor.queue()).map(({ kind }) => kind).sort()).toEqual(['audit', 'photo']);
    expect(files()).toEqual(filesOf(await auditor.photos(ASSIGNED_ID)));
    expect(device.disk.cache.size).toBe(0);
  });

  test('photos on their way in count toward the 20, for their own question only', async () => {
    const { auditor, workspace, shots } = await start();
    const [first, second, other] = [await shots(15), await shots(8), await shots(1)];
    await Promise.all([
      workspace.photos.add(TARGET, first),
      workspace.photos.add(TARGET, second),
      workspace.photos.add({ ...TARGET, questionId: 'lit' }, other),
    ]);
    expect(await auditor.photos(ASSIGNED_ID)).toHaveLength(21);
    expect(workspace.photos.takeSetbacks()).toEqual(['leftOut', 'leftOut', 'leftOut']);
  });

  test('what is left out is reported before the rest is processed', async () => {
    const { workspace, shots } = await start();
    let waitingThen: number | undefined;
    workspace.photos.state.subscribe(({ setbacks, incoming }) => setbacks[0] && (waitingThen ??= incoming.length));
    await workspace.photos.add(TARGET, await shots(21));
    expect(waitingThen).toBe(20);
  });

  test('a file that is no image is reported once, and the rest of the selection goes on', async () => {
    const { auditor, workspace, shots, notAnImage, files } = await start();
    await workspace.photos.add(TARGET, [notAnImage(), ...(await shots(2))]);
    expect(files()).toEqual(filesOf(await auditor.photos(ASSIGNED_ID)));
    expect(files()).toHaveLength(4);
    expect(workspace.photos.takeSetbacks()).toEqual(['notImage']);
    expect(workspace.photos.takeSetbacks()).toEqual([]);
  });

  test('a selection with no image in it does not start the audit', async () => {
    const { auditor, workspace, notAnImage } = await start();
    await workspace.photos.add(TARGET, [notAnImage()]);
    expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ status: 'not_started' });
  });

  test('a shot that will not resize is kept, since it has no other copy', async () => {
    const { workspace, notAnImage, incoming } = await start();
    await workspace.photos.add(TARGET, [notAnImage()], 'camera');
    expect(incoming()).toMatchObject([{ failed: true }]);
    expect(workspace.photos.takeSetbacks()).toEqual([]);
  });

  test('Mark ready waits for a selection that has only just been made', async () => {
    const { auditor, workspace, shots } = await start();
    await auditor.answer(ASSIGNED_ID, { clear: 'yes' });
    void workspace.photos.add(TARGET, await shots(5));
    await markReady(workspace, ASSIGNED_ID);
    expect(await auditor.photos(ASSIGNED_ID)).toHaveLength(5);
  });

  test('with three photos, adding a fourth and deleting it leaves three files, captions and queue rows', async () => {
    const { auditor, workspace, shots, files } = await start();
    await workspace.photos.add(TARGET, await shots(3));
    const three = await auditor.photos(ASSIGNED_ID);
    three.forEach((photo, index) => typeCaption(workspace, photo, `Caption ${index}`));
    await auditor.addPhoto(ASSIGNED_ID);
    const fourth = (await auditor.photos(ASSIGNED_ID))[3];
    typeCaption(workspace, fourth, 'Blurred');
    await deletePhoto(workspace, fourth);

    expect(await workspace.autosave.flush(ASSIGNED_ID)).toBe(true);
    const captions = (await auditor.photos(ASSIGNED_ID)).map(({ caption }) => caption);
    expect(captions).toEqual(['Caption 0', 'Caption 1', 'Caption 2']);
    expect(files()).toEqual(filesOf(three));
    const queued = (await auditor.queue()).filter(({ kind }) => kind === 'photo');
    expect(queued.map(({ refId }) => refId)).toEqual(three.map(({ id }) => id));
  });
});

describe('a full disk', () => {
  async function withUnsavedPhoto() {
    const world = await start();
    await world.auditor.answer(ASSIGNED_ID, { clear: 'yes' });
    world.device.disk.full = true;
    const bytes = await world.auditor.addPhoto(ASSIGNED_ID);
    expect(world.incoming()).toMatchObject([{ failed: true }]);
    return { ...world, bytes };
  }

  test('keeps the photo, blocks Mark ready, and stores it unasked once there is room', async () => {
    const { auditor, device, workspace, incoming, bytes } = await withUnsavedPhoto();
    await device.wait(MINUTE);
    await expect(markReady(workspace, ASSIGNED_ID)).rejects.toThrow('not saved');
    device.disk.full = false;
    await device.wait(MINUTE);
    expect(incoming()).toEqual([]);
    const [photo] = await auditor.photos(ASSIGNED_ID);
    expect(device.disk.documents.get(photo.localUri)).toEqual(bytes);
  });

  test('that fills during the resize is not taken for a file that is no image', async () => {
    const { auditor, device, workspace, incoming, shots } = await start();
    const uris = await shots(1);
    let giveTurn;
    void workspace.photos.exclusively(() => new Promise((resolve) => (giveTurn = resolve)));
    const adding = workspace.photos.add(TARGET, uris);
    await settle();
    device.disk.full = true;
    giveTurn();
    await adding;
    expect(incoming()).toMatchObject([{ failed: true }]);
    expect(workspace.photos.takeSetbacks()).toEqual([]);

    device.disk.full = false;
    device.disk.cache.clear();
    await device.launch();
    await device.idle();
    expect(await auditor.photos(ASSIGNED_ID)).toHaveLength(1);
  });

  test('lets the auditor discard the photo', async () => {
    const { auditor, device, workspace, incoming, files } = await withUnsavedPhoto();
    await workspace.photos.discard(incoming()[0].id);
    expect(await workspace.photos.flush(ASSIGNED_ID)).toBe(true);
    device.disk.full = false;
    await device.wait(MINUTE);
    expect(await auditor.photos(ASSIGNED_ID)).toEqual([]);
    expect(files()).toEqual([]);
  });

  test('leaves no retry for an audit that is deleted, and its assignment returns empty', async () => {
    const { auditor, device, workspace, incoming, files, notAnImage } = await start();
    await workspace.photos.add(TARGET, [notAnImage()], 'camera');
    await deleteAudit(workspace, ASSIGNED_ID);
    await device.idle();
    expect(incoming()).toEqual([]);
    await workspace.refresh();
    expect(await auditor.audit(ASSIGNED_ID)).toMatchObject({ status: 'not_started' });
    expect(files()).toEqual([]);
  });

  test('leaves no retry for an audit that is locked, and says so', async () => {
    const { device, workspace, incoming } = await withUnsavedPhoto();
    device.disk.full = false;
    await workspace.store.write((scope) =>
      lockAudit(scope, ASSIGNED_ID, { score: 1, maxScore: 1, answered: 1, visible: 3 }),
    );
    await device.wait(MINUTE);
    expect(incoming()).toEqual([]);
    expect(workspace.photos.takeSetbacks()).toEqual(['locked']);
  });

  test('keeps a typed caption for the sheet, and saves it later', async () => {
    const { auditor, device, workspace } = await start();
    await auditor.addPhoto(ASSIGNED_ID);
    const [photo] = await auditor.photos(ASSIGNED_ID);
    device.disk.full = true;
    typeCaption(workspace, photo, 'Cracked hinge');
    expect(await workspace.autosave.flush(ASSIGNED_ID)).toBe(false);
    expect(latestCaption(workspace, photo)).toBe('Cracked hinge');
    device.disk.full = false;
    await device.wait(MINUTE);
    expect(await auditor.photos(ASSIGNED_ID)).toMatchObject([{ caption: 'Cracked hinge' }]);
  });
});

describe('after a kill', () => {
  test('at any step, each shot whose original had moved is stored once, and no stray file is left', async () => {
    const { auditor, device, shots, files, incoming } = await start();
    const storedAtEachStep: number[] = [];
    for (let calls = 0, finished = false; !finished; calls++) {
      const auditId = await auditor.newReport();
      const uris = await shots(2);
      device.killAfter(calls);
      void device.workspace.photos.add({ ...TARGET, auditId }, uris, 'camera').then(() => (finished = true));
      await device.idle();
      const moved = uris.filter((uri) => !device.disk.cache.has(uri)).length;
      const noted = device.disk.database.prepare('SELECT * FROM incomingPhotos').all().length > 0;
      device.disk.cache.clear();
      await device.launch();
      await device.idle();

      const photos = await auditor.photos(auditId);
      expect(photos).toHaveLength(moved);
      expect(files()).toEqual(filesOf(photos));
      expect(incoming()).toEqual([]);
      expect(device.workspace.photos.takeSetbacks()).toEqual(Array(noted ? 2 - moved : 0).fill('lost'));
      storedAtEachStep.push(photos.length);
      await deleteAudit(device.workspace, auditId);
    }
    expect(new Set(storedAtEachStep)).toEqual(new Set([0, 1, 2]));
  });

  test('the sweep takes only files that nothing names, even with a selection arriving', async () => {
    const { auditor, device, shots, files } = await start();
    await auditor.addPhoto(ASSIGNED_ID);
    const folder = `accounts/${device.workspace.store.account}`;
    for (const stray of ['photos/stray.jpg', 'originals/stray'])
      device.disk.documents.set(`${folder}/${stray}`, Buffer.from('x'));
    const uris = await shots(3);
    const { photos } = device.workspace;
    await Promise.all([photos.start(), photos.add(TARGET, uris), photos.start()]);
    expect(files()).toEqual(filesOf(await auditor.photos(ASSIGNED_ID)));
    expect(files()).toHaveLength(8);
  });
});
