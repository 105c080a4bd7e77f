import { preparePhoto } from './images';
import { tempFile } from './tempFile';

const pick = (accept, multiple) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finish = () => {
      input.remove();
      resolve([...input.files]);
    };
    Object.assign(input, { type: 'file', accept, multiple, hidden: true });
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari forgets an input that is not in the page.
    document.body.append(input);
    input.click();
  });

const readSeconds = uri =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.ondurationchange = () => {
      if (Number.isFinite(video.duration)) resolve(video.duration);
      // A recording made by a browser states no length until its end is sought.
      else video.currentTime = Number.MAX_SAFE_INTEGER;
    };
    video.onerror = () =>
      reject(new Error('The file is not a playable video.'));
    video.src = uri;
  });

export const pickPhotos = async (limit = 1) => {
  const files = await pick('image/*', limit > 1);
  const photos = [];
  for (const file of files.slice(0, limit)) {
    const uri = URL.createObjectURL(file);
    photos.push(
      await preparePhoto(uri).finally(() => URL.revokeObjectURL(uri)),
    );
  }
  return photos;
};

export const pickVideo = async () => {
  const [file] = await pick('video/*', false);
  if (!file) return null;
  const video = tempFile(file);
  return { ...video, seconds: await readSeconds(video.uri) };
};
