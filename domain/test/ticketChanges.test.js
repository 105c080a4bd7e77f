import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changedDetails,
  detailsOf,
  needsSeenNote,
  newsOf,
} from '../src/ticketChanges.js';
import { notesOnOffer } from '../src/ticketNotes.js';

const ticket = {
  id: 't',
  status: 'assigned',
  visit: 1,
  scheduledEnd: '2027-01-06T11:00:00.000Z',
  description: '',
  requiredTemplateIds: ['sign-off'],
};
const where = fields => ({ ...ticket, ...fields });

test('changes are named as an engineer thinks of them, and blank equals missing', () => {
  const after = where({
    contactPhone: '0113 496 0000',
    contactName: 'Pat',
    scheduledEnd: '2027-01-06T12:00:00.000Z',
    description: undefined,
    requiredTemplateIds: ['sign-off'],
  });
  assert.deepEqual(changedDetails(detailsOf(ticket), after), [
    'window',
    'contact',
  ]);
});

test("what the office does is news; the engineer's steps and imported history are not", () => {
  const completed = where({ status: 'completed' });
  const cases = [
    [undefined, ticket, 'new'],
    [ticket, where({ priority: 'urgent' }), 'changed'],
    [ticket, where({ status: 'cancelled' }), 'cancelled'],
    [ticket, undefined, 'reassigned'],
    [completed, where({ visit: 2 }), 'reissued'],
    [ticket, where({ status: 'travelling' }), undefined],
    [ticket, where({ siteHistory: [{}] }), undefined],
    [ticket, completed, undefined],
    [undefined, where({ status: 'cancelled' }), undefined],
    [completed, undefined, undefined],
  ];
  for (const [before, after, news] of cases) {
    assert.equal(newsOf(before, after), news, JSON.stringify([before, after]));
  }
});

test('the office is told once that a ticket was seen, and again after it changes it', () => {
  const changed = where({ officeChanges: [{ sequence: 7 }] });
  assert.equal(needsSeenNote(ticket, []), true);
  assert.equal(needsSeenNote(ticket, [{ kind: 'seen', sequence: 5 }]), false);
  assert.equal(needsSeenNote(changed, [{ kind: 'seen', sequence: 5 }]), true);
  assert.equal(needsSeenNote(changed, [{ kind: 'seen' }]), false);
  assert.equal(needsSeenNote(where({ status: 'cancelled' }), []), false);
});

test('the notes on offer follow the status and the hold', () => {
  const offer = (status, ...kinds) =>
    notesOnOffer(
      where({ status }),
      kinds.map(kind => ({ kind, ticketId: 't', ticketStatus: status })),
    ).join(' ');
  const cannotFinish = 'no_access parts_needed';

  assert.equal(offer('assigned'), `accepted note ${cannotFinish} declined`);
  assert.equal(offer('assigned', 'accepted'), `note ${cannotFinish} declined`);
  assert.equal(offer('assigned', 'declined'), `note ${cannotFinish}`);
  assert.equal(
    offer('assigned', 'accepted', 'declined', 'resumed'),
    offer('assigned'),
  );
  assert.equal(offer('travelling'), `note paused ${cannotFinish} declined`);
  assert.equal(offer('on_site'), `note paused ${cannotFinish}`);
  assert.equal(offer('on_site', 'no_access'), 'note parts_needed');
  assert.equal(offer('cancelled'), 'note');
});
