import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkReply,
  generalThreadId,
  parseThreadId,
  ticketThreadId,
} from '../src/messages.js';
import { codesOf } from './support.js';

test('a reply has 1 to 2,000 characters, an emoji counting once', () => {
  assert.deepEqual(codesOf(checkReply({ body: ' \n\t' })), ['message_empty']);
  assert.deepEqual(checkReply({ body: '🔧'.repeat(2000) }), []);
  assert.deepEqual(codesOf(checkReply({ body: 'x'.repeat(2001) })), [
    'message_too_long',
  ]);
});

test('a thread id gives back its ticket or engineer', () => {
  assert.deepEqual(parseThreadId(ticketThreadId('a:b')), { ticketId: 'a:b' });
  assert.deepEqual(parseThreadId(generalThreadId('e')), { engineerId: 'e' });
  assert.deepEqual(parseThreadId('everyone'), {});
});
