import {
  checkLeave,
  checkLeaveCancellation,
  leaveDays,
} from '@fieldjob/domain/leave';
import { putDraft } from '../drafts';
import { selectRecord } from '../records';
import { save } from '../save';
import {
  LEAVE_DRAFT,
  selectLeaveDraft,
  selectLeaveRequests,
} from './selectors';

export const editLeaveDraft =
  changes =>
  (dispatch, getState, { newId }) =>
    dispatch(
      putDraft(LEAVE_DRAFT.kind, LEAVE_DRAFT.id, draft => ({
        ...(draft ?? { id: newId(), startHalf: false, endHalf: false }),
        ...changes,
      })),
    );

export const submitLeave = () =>
  save(state => {
    const draft = selectLeaveDraft(state) ?? {};
    const record = {
      ...draft,
      reason: draft.reason?.trim() || undefined,
      days: leaveDays(draft),
      status: 'pending',
    };
    return {
      problems: checkLeave(record, { requests: selectLeaveRequests(state) }),
      writes: [{ collection: 'leave', record, draft: LEAVE_DRAFT }],
    };
  });

export const cancelLeave = id =>
  save(state => {
    const request = selectRecord(state, 'leave', id);
    const record = { ...request, status: 'cancelled' };
    return {
      problems: checkLeaveCancellation(request),
      writes: [{ collection: 'leave', record }],
    };
  });
