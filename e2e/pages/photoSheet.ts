import { expect, type Page } from '@playwright/test';

import { orientedPhoto } from '../testImages';

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

export const asUpload = (buffer: Buffer, name = 'photo.jpg') => ({ name, mimeType: 'image/jpeg', buffer });

/** The Photo sheet, once a question's Photo button has opened it. */
export class PhotoSheet {
  readonly dialog;
  readonly camera;
  readonly viewer;
  readonly thumbnails;
  readonly deniedExplanation;
  readonly settingsLink;

  constructor(private readonly page: Page) {
    this.dialog = page.getByRole('dialog', { name: 'Photos', exact: true });
    this.camera = page.getByRole('dialog', { name: 'Camera', exact: true });
    this.viewer = page.getByRole('dialog', { name: 'Photo viewer' });
    this.thumbnails = this.dialog.getByRole('button', { name: /^View photo/ });
    this.deniedExplanation = this.dialog.getByText('Camera access is off');
    this.settingsLink = this.dialog.getByRole('button', { name: 'Open Settings' });
  }

  /** Doesn't wait for them to be stored. */
  async choose(files: Upload[]) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.dialog.getByRole('button', { name: 'Library' }).click(),
    ]);
    await chooser.setFiles(files as string[]);
  }

  /** Adds these files, or this many generated photos, and waits until they are stored. */
  async addFromLibrary(files: Upload[] | number = 1) {
    const chosen = typeof files === 'number' ? Array(files).fill(asUpload(await orientedPhoto(1, 900, 600))) : files;
    const before = await this.storedCount();
    await this.choose(chosen);
    await expect(this.thumbnails).toHaveCount(before + chosen.length);
  }

  /** Needs the `camera` permission. Waits until the shots are stored. */
  async takePhotos(count = 1) {
    const before = await this.storedCount();
    await this.dialog.getByRole('button', { name: 'Camera', exact: true }).click();
    for (let shot = 1; shot <= count; shot++) {
      await this.camera.getByRole('button', { name: 'Take photo' }).click();
      await expect(this.camera.getByRole('heading')).toHaveText(`${before + shot} of 20`);
    }
    await this.camera.getByRole('button', { name: 'Done' }).click();
    await expect(this.thumbnails).toHaveCount(before + count);
  }

  /** Photos count from 1. */
  caption(position: number) {
    return this.dialog.getByRole('textbox', { name: `Caption for photo ${position}`, exact: true });
  }

  async delete(position: number) {
    const before = await this.storedCount();
    await this.dialog.getByRole('button', { name: `Delete photo ${position}`, exact: true }).click();
    await this.page
      .getByRole('dialog', { name: 'Delete this photo?' })
      .getByRole('button', { name: 'Delete photo' })
      .click();
    await expect(this.thumbnails).toHaveCount(before - 1);
  }

  async close() {
    await this.dialog.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(this.dialog).toBeHidden();
  }

  private async storedCount() {
    await expect(this.dialog.getByText(/^\d+ of 20$/)).toBeVisible();
    return this.thumbnails.count();
  }
}
