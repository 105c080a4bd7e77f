import { putDraft } from '../../src/store/drafts';
import {
  discardUpload,
  loadDocumentUri,
  loadMediaUri,
  retryUpload,
  selectDownload,
  selectMedia,
  selectUploadState,
} from '../../src/store/media';
import { selectPendingCounts, selectSyncState } from '../../src/store/outbox';
import { save } from '../../src/store/save';
import { syncNow } from '../../src/store/syncStatus';
import { answerStatus, slow, timeOut } from '../support/faults';
import { startPhone } from '../support/startPhone';
import { withPhone } from '../support/withPhone';
import * as work from '../support/work';

const { receiveTicket, signOffWithPhotos, submit } = work;
const world = withPhone();

const uploadStates = ({ record }) =>
  record.mediaIds.map(id => world.phone.select(selectUploadState, id));
const textAt = ({ disk }, uri) =>
  String(disk.files.get(uri.replace('file:///documents/', '')));

test('acceptance check 6: a form with two photos waits offline, then all three are sent', async () => {
  const { phone, server } = world;
  const ticket = await receiveTicket(world);
  await phone.setOnline(false);
  const form = await signOffWithPhotos(phone, ticket, 2);
  await submit(phone, form);
  expect(phone.select(selectPendingCounts)).toEqual({
    records: { submissions: 1 },
    media: 2,
    refused: 0,
    total: 3,
  });

  await phone.setOnline(true);
  expect(phone.select(selectSyncState, 'submissions', form.record.id)).toBe(
    'synced',
  );
  expect(uploadStates(form)).toEqual(['done', 'done']);
  expect(await server.office.list('media')).toHaveLength(2);
});

test("a draft's photo is kept but not uploaded, and a stray one is cleared", async () => {
  const { phone, server } = world;
  const [kept] = [
    await work.keepPhoto(phone, 'a'),
    await work.keepPhoto(phone, 'b'),
  ];
  await phone.dispatch(putDraft('form', 'a', { values: { photos: [kept] } }));
  await phone.restart();
  expect([...phone.disk.files.keys()]).toEqual([expect.stringContaining(kept)]);
  expect(await server.office.list('media')).toEqual([]);
  expect(phone.select(selectPendingCounts).total).toBe(0);
});

test('a slow upload does not hold up a status event', async () => {
  const { phone, server } = world;
  const ticket = await receiveTicket(world);
  const form = await signOffWithPhotos(phone, ticket, 1);
  const upload = slow();
  server.fail('/media', upload);
  await phone.dispatch(save({ writes: [form] }));
  await upload.reached;

  await phone.dispatch(save({ writes: [work.startTravel(ticket)] }));
  await phone.dispatch(syncNow());
  expect(await server.office.list('statusEvents')).toHaveLength(1);
  expect(uploadStates(form)).toEqual(['uploading']);
  upload.release();
  await phone.settle();
});

test('an upload that times out shows as failed, and is tried again by itself', async () => {
  const { phone, server } = world;
  const form = await signOffWithPhotos(phone, await receiveTicket(world), 1);
  server.fail('/media', timeOut);
  await submit(phone, form);
  expect(uploadStates(form)).toEqual(['failed']);
  await phone.advance(5000);
  expect(uploadStates(form)).toEqual(['done']);
});

test('an upload that is turned away waits for Retry, and the others go', async () => {
  const { phone, server } = world;
  const form = await signOffWithPhotos(phone, await receiveTicket(world), 2);
  server.fail('/media', answerStatus(413));
  await submit(phone, form);
  await phone.sync();
  expect(uploadStates(form)).toEqual(['failed', 'done']);
  await phone.dispatch(retryUpload(form.record.mediaIds[0]));
  await phone.settle();
  expect(uploadStates(form)).toEqual(['done', 'done']);
});

test('an upload whose file has gone can be discarded, and never shows as sent', async () => {
  const { phone, server } = world;
  const form = await signOffWithPhotos(phone, await receiveTicket(world), 2);
  const [gone, delayed] = form.record.mediaIds;
  phone.disk.files.delete(phone.select(selectMedia, gone).localUri);
  server.fail('/media', timeOut);
  await submit(phone, form);
  expect(uploadStates(form)).toEqual(['failed', 'failed']);

  await phone.dispatch(discardUpload(gone));
  await phone.dispatch(discardUpload(delayed));
  await phone.restart();
  expect(uploadStates(form)).toEqual(['discarded', 'done']);
  expect(phone.select(selectPendingCounts).total).toBe(0);
});

test('a photo that is not on this phone is downloaded to be shown', async () => {
  const { phone, server } = world;
  const form = await signOffWithPhotos(phone, await receiveTicket(world), 1);
  await submit(phone, form);
  const shownOn = async each =>
    textAt(each, await each.dispatch(loadMediaUri(form.record.mediaIds[0])));
  expect(await shownOn(await startPhone(server))).toBe(await shownOn(phone));
});

describe('a document', () => {
  const open = async () =>
    textAt(world.phone, await world.phone.dispatch(loadDocumentUri('d1')));

  beforeEach(async () => {
    const { office } = world.server;
    await office.put('documents', [
      { id: 'd1', title: 'Handbook', folder: 'HR', mime: 'text/plain' },
    ]);
    await office.putDocumentFile('d1', 'first edition');
    await world.phone.sync();
  });

  test('cannot be opened offline before it is downloaded', async () => {
    await world.phone.setOnline(false);
    await expect(open()).rejects.toMatchObject({ code: 'unreachable' });
    expect(world.phone.select(selectDownload, 'd1')).toBeUndefined();
  });

  test('stays for offline use, and is downloaded again when it changes', async () => {
    const { phone, server } = world;
    expect(await open()).toBe('first edition');
    await server.office.putDocumentFile('d1', 'second edition');
    await phone.sync();
    await phone.setOnline(false);
    await phone.restart();
    expect(await open()).toBe('second edition');
    expect(phone.disk.files.size).toBe(1);
  });

  test('leaves the phone once it is withdrawn', async () => {
    const { phone, server } = world;
    await open();
    await server.office.remove('documents', 'd1');
    await phone.restart();
    expect(phone.disk.files.size).toBe(0);
  });
});
