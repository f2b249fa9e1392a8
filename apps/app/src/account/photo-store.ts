import { newToken } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import type { DeviceStore, StoreSchema, Transaction } from './device-store.ts';

export const photoSchema: StoreSchema = {
  name: 'photos',
  migrations: [
    `create table photo (
       seq integer primary key autoincrement,
       id text not null unique,
       state text not null check (state in ('held', 'queued', 'refused', 'uploaded')),
       subject_id text,
       refusal text
     );
     create index photo_by_state on photo (state);
     create index photo_unsent on photo (subject_id) where state in ('queued', 'refused');
     create table photo_bytes (id text primary key, bytes blob not null);
     create trigger photo_deleted after delete on photo begin delete from photo_bytes where id = old.id; end;`,
  ],
};

/** Changes when a photo has been uploaded or refused. */
export const PHOTOS_TOPIC = 'photos';
export const PHOTO_QUEUE_TOPIC = 'outbox:photos';

const UPLOAD_RETRIES = 3;
/** The latest uploads stay on the device, so that a trip's photos still show with no signal. */
const UPLOADED_PHOTOS_KEPT = 200;

export type UploadPhoto = (id: string, bytes: Uint8Array) => Promise<void>;

function hasCode(error: unknown, ...codes: AppError['code'][]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

/** Photos on this device: held while a form is open, queued once it is saved, and kept until the server has them. */
export class PhotoStore {
  readonly #store: DeviceStore;
  readonly #upload: UploadPhoto;

  constructor(store: DeviceStore, upload: UploadPhoto) {
    this.#store = store;
    this.#upload = upload;
  }

  /** Stores a JPEG and returns its id. Nothing is uploaded until it is queued. */
  async hold(bytes: Uint8Array): Promise<string> {
    const id = newToken();
    await this.#store.transaction(async (tx) => {
      await tx.run("insert into photo (id, state) values (?, 'held')", id);
      await tx.run('insert into photo_bytes values (?, ?)', id, bytes);
    });
    return id;
  }

  /** Queues those that this device holds and passes over the rest. `subjectId` names what the photo belongs to. */
  async queue(tx: Transaction, photos: readonly { id: string; subjectId: string }[]): Promise<void> {
    if (photos.length === 0) return;
    await tx.run(
      `update photo set state = 'queued', subject_id = queued.value ->> 'subjectId', refusal = null
       from json_each(?) as queued where photo.id = queued.value ->> 'id'`,
      JSON.stringify(photos),
    );
    tx.changed(PHOTO_QUEUE_TOPIC);
  }

  forget(tx: Transaction, ids: readonly string[]): Promise<void> {
    return tx.run('delete from photo where id in (select value from json_each(?))', JSON.stringify(ids));
  }

  /** Drops those of the photos that were never saved with anything. */
  release(ids: readonly string[]): Promise<void> {
    return this.#store.transaction((tx) =>
      tx.run("delete from photo where state = 'held' and id in (select value from json_each(?))", JSON.stringify(ids)),
    );
  }

  async findBytes(id: string): Promise<Uint8Array | null> {
    const [row] = await this.#store.all<{ bytes: Uint8Array }>('select bytes from photo_bytes where id = ?', id);
    return row?.bytes ?? null;
  }

  async retryRefused(tx: Transaction): Promise<void> {
    await tx.run("update photo set state = 'queued', refusal = null where state = 'refused'");
    tx.changed(PHOTO_QUEUE_TOPIC);
  }

  /** Throws if the photo has not arrived after the retries. */
  async uploadNow(id: string, bytes: Uint8Array): Promise<void> {
    for (let retries = 0; ; retries++) {
      try {
        return await this.#upload(id, bytes);
      } catch (error) {
        if (retries === UPLOAD_RETRIES || !hasCode(error, 'unavailable', 'internal')) throw error;
      }
    }
  }

  /** For a form that is sent at once, such as a post: uploads those of its photos that the server does not have yet. */
  async uploadHeld(ids: readonly string[]): Promise<void> {
    const held = await this.#store.all<{ id: string }>(
      "select id from photo where state = 'held' and id in (select value from json_each(?))",
      JSON.stringify(ids),
    );
    for (const { id } of held) await this.#uploadStored(id);
  }

  /** A photo that fails stays queued. Unless the server is out of reach, the others still get their turn. */
  async uploadQueued(): Promise<void> {
    let failure: unknown;
    for (const { id } of await this.#store.all<{ id: string }>(
      "select id from photo where state = 'queued' order by seq",
    )) {
      try {
        await this.#uploadStored(id);
      } catch (error) {
        if (hasCode(error, 'invalid_input', 'too_large')) await this.#settle(id, error.message);
        else if (hasCode(error, 'internal')) failure = error;
        else throw error;
      }
    }
    if (failure) throw failure;
  }

  async #uploadStored(id: string): Promise<void> {
    const bytes = await this.findBytes(id);
    if (!bytes) return;
    await this.uploadNow(id, bytes);
    await this.#settle(id, null);
  }

  #settle(id: string, refusal: string | null): Promise<void> {
    return this.#store.transaction(async (tx) => {
      await tx.run(
        'update photo set state = ?, refusal = ? where id = ?',
        refusal ? 'refused' : 'uploaded',
        refusal,
        id,
      );
      await tx.run(
        `delete from photo where seq in
           (select seq from photo where state = 'uploaded' order by seq desc limit -1 offset ?)`,
        UPLOADED_PHOTOS_KEPT,
      );
      tx.changed(PHOTOS_TOPIC);
    });
  }
}
