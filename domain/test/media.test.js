import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../src/limits.js';
import { checkVideo } from '../src/media.js';

const messagesFor = video => checkVideo(video).map(({ message }) => message);

test('a video may be a minute long and 100 MB', () => {
  assert.deepEqual(
    messagesFor({ seconds: 60.4, bytes: LIMITS.videoBytes }),
    [],
  );
});

test('a video past a limit is told by how much', () => {
  assert.deepEqual(messagesFor({ seconds: 61, bytes: LIMITS.videoBytes + 1 }), [
    'This video is 61 seconds long. Trim it to 60 seconds or less',
    'This video is 101 MB. Choose one of 100 MB or less',
  ]);
});
