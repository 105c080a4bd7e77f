import { lockOf } from '@fieldjob/domain/forms/filling';
import { isOpen, visitOf } from '@fieldjob/domain/ticketStatus';
import { createSelector } from '@reduxjs/toolkit';
import { selectLatestTemplates } from '../records';
import { selectDraftsFor, selectTicketSubmissions } from './selectors';

/**
 * A ticket's forms: `groups`, one for each template in use with the
 * required ones first, and the `others` that could be started.
 */
export const selectTicketForms = createSelector(
  [
    (state, ticket) => ticket,
    selectLatestTemplates,
    selectTicketSubmissions,
    (state, ticket) => selectDraftsFor(state, { ticketId: ticket.id }),
  ],
  (ticket, templates, submissions, allDrafts) => {
    const required = ticket.requiredTemplateIds ?? [];
    const canStart = isOpen(ticket) && !lockOf(ticket);
    const isCurrent = form => visitOf(form) === visitOf(ticket);
    const used = [...submissions, ...allDrafts].map(form => form.templateId);

    const groups = [...new Set([...required, ...used])].map(id => {
      const template = templates.get(id) ?? { id, name: id };
      const attempts = submissions.filter(form => form.templateId === id);
      const drafts = allDrafts.filter(form => form.templateId === id);
      const [isDone, isBegun] = [attempts, drafts].map(forms =>
        forms.some(isCurrent),
      );
      return {
        template,
        attempts,
        drafts,
        isDue: required.includes(id) && !isDone && !isBegun,
        isBegun,
        canReassess:
          canStart && template.kind === 'risk_assessment' && isDone && !isBegun,
      };
    });
    const isListed = ({ id }) =>
      groups.some(
        ({ template, isDue, isBegun, canReassess }) =>
          template.id === id && (isDue || isBegun || canReassess),
      );
    const others = [...templates.values()].filter(
      template =>
        canStart && template.kind !== 'vehicle_check' && !isListed(template),
    );
    return { groups, others, canStart };
  },
);
