import { LIMITS } from '@site-audit/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Device } from '../ports';
import { addPhoto, listPhotos, type PhotoTarget } from '../store/photos';
import type { Store } from '../store/store';
import { photoPaths, sweepOrphans } from './photoFiles';

export interface IncomingPhoto extends PhotoTarget {
  id: string;
  sourceUri: string;
  takenAt: string;
  failed: boolean;
}

export interface IntakeResult {
  added: number;
  /** Over the limit for one question. */
  leftOut: number;
  notImages: number;
}

const FULL_SIZE = { longEdge: LIMITS.photoLongEdge, quality: LIMITS.photoJpegQuality };
/** Sharp on a card, and the size that the PDF embeds. */
const SMALL_SIZE = { longEdge: 600, quality: 0.6 };

/** Turns shots and picks into stored photos, one at a time, because each is decoded at full size. */
export class PhotoIntake {
  readonly state = createStore<{ incoming: IncomingPhoto[] }>(() => ({ incoming: [] }));
  private readonly turn = new Mutex();

  constructor(
    private readonly store: Store,
    private readonly device: Device,
  ) {}

  /** Runs work that puts files in the photo folder ahead of their rows, where the sweep can't take them for orphans. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turn.runExclusive(work);
  }

  start(): Promise<void> {
    return this.exclusively(() => sweepOrphans(this.store, this.device.files));
  }

  hasIncoming(auditId: string): boolean {
    return this.state.getState().incoming.some((photo) => photo.auditId === auditId);
  }

  /** Resolves, once processing has ended, to whether every photo of the audit is stored. */
  async flush(auditId: string): Promise<boolean> {
    if (this.hasIncoming(auditId)) await this.turn.waitForUnlock();
    return !this.hasIncoming(auditId);
  }

  async add(target: PhotoTarget, sourceUris: string[]): Promise<IntakeResult> {
    const admitted = await this.admit(target, sourceUris);
    const stored = await Promise.all(admitted.map((photo) => this.exclusively(() => this.process(photo))));
    const added = stored.filter(Boolean).length;
    return { added, leftOut: sourceUris.length - admitted.length, notImages: admitted.length - added };
  }

  private admit({ auditId, questionId }: PhotoTarget, sourceUris: string[]): Promise<IncomingPhoto[]> {
    return this.store.read(async (scope) => {
      const stored = await listPhotos(scope, auditId);
      const { incoming } = this.state.getState();
      const taken = [...stored, ...incoming].filter(
        (each) => each.auditId === auditId && each.questionId === questionId,
      );
      const room = Math.max(0, LIMITS.photosPerQuestion - new Set(taken.map((photo) => photo.id)).size);
      const takenAt = scope.now.toISOString();
      const admitted = sourceUris
        .slice(0, room)
        .map((sourceUri) => ({ id: scope.newId(), auditId, questionId, sourceUri, takenAt, failed: false }));
      this.state.setState({ incoming: [...incoming, ...admitted] });
      return admitted;
    });
  }

  private async process(photo: IncomingPhoto): Promise<boolean> {
    const { files, images } = this.device;
    try {
      const [full, small] = await images.resize(photo.sourceUri, [FULL_SIZE, SMALL_SIZE]).catch(() => []);
      if (!full || !small) return false;
      const paths = photoPaths(this.store, photo.id);
      const { bytes } = await files.adopt(full, paths.localUri);
      await files.adopt(small, paths.thumbnailUri);
      await this.store.write((scope) => addPhoto(scope, { ...photo, ...paths, bytes, caption: '' }));
      return true;
    } finally {
      this.state.setState(({ incoming }) => ({ incoming: incoming.filter((each) => each !== photo) }));
    }
  }
}
