import { submissionFlags } from '#domain/flags';
import { shownFields } from '#domain/forms/answers';
import {
  checkSubmission,
  finaliseSubmission,
} from '#domain/forms/checkSubmission';
import { describeStopCause, stopCauses } from '#domain/forms/risk';
import { isOdometerBehind } from '#domain/forms/vehicleCheck';
import { found } from '#domain/problems';
import { assertValid, reject } from '../../errors.js';
import { versionId } from '../../store/collections.js';
import { revisit } from '../../tickets/visits.js';
import { assertRepeat } from '../sender.js';

function templateFor(changes, { templateId, templateVersion }) {
  const template = templateVersion
    ? changes.get('templateVersions', versionId(templateId, templateVersion))
    : changes.get('templates', templateId);
  if (!template) {
    reject(
      'templateId',
      `There is no template "${templateId}" with that version`,
      'not_found',
    );
  }
  return template;
}

/** On the phone a problem sits beside its question; here it must name it. */
function assertComplete(template, submission) {
  const problems = checkSubmission(template, submission);
  if (!problems.length) return;
  const labels = new Map(
    shownFields(template, submission.values).map(({ key, label }) => [
      key,
      label,
    ]),
  );
  assertValid(
    problems.map(problem => ({
      ...problem,
      message: `${labels.get(problem.field)} (${problem.field}): ${problem.message}`,
    })),
  );
}

/** Raises the odometer, and says whether the van has moved on since the check. */
function readOdometer(changes, { vehicle, isLate }, values) {
  if (!vehicle || isOdometerBehind(values, vehicle)) return { isLate: true };
  changes.update('vehicles', { ...vehicle, lastOdometer: values.odometer });
  return { isLate };
}

/** A hazard's controls may be sent as one text. */
const withControlsListed = form => ({
  ...form,
  hazards: form.hazards?.map(hazard => ({
    ...hazard,
    controls: found(...[hazard.controls].flat()),
  })),
});

export function submissions(sender, record, stored) {
  const { changes } = sender;
  const sent = withControlsListed(record);
  const template = templateFor(changes, sent);
  const form = finaliseSubmission(template, sent);
  if (stored) return assertRepeat(stored, form);
  const isVehicleCheck = template.kind === 'vehicle_check';
  if (isVehicleCheck && !sent.vehicleId && !sent.ticketId) {
    reject('vehicleId', 'A vehicle check needs a vehicleId');
  }
  const onTicket = sent.ticketId && sender.visit(sent);
  const van = sent.vehicleId && sender.vehicle(sent.vehicleId);
  assertComplete(template, sent);
  const mediaIds = [...new Set([...form.mediaIds, ...(sent.mediaIds ?? [])])];
  sender.assertOwnsMedia('mediaIds', mediaIds);

  const onVehicle =
    isVehicleCheck && van && readOdometer(changes, van, form.values);
  const saved = sender.save(
    'submissions',
    {
      ...form,
      mediaIds,
      templateVersion: template.version,
      visit: onTicket?.visit,
      stopCauses:
        form.outcome && stopCauses(template, sent).map(describeStopCause),
      submittedAt: sent.submittedAt ?? changes.now,
      state: 'synced',
    },
    [
      ...submissionFlags(form, template),
      (onTicket?.isLate || onVehicle?.isLate) && 'late',
    ],
  );
  if (onTicket) revisit(changes, saved);
}
