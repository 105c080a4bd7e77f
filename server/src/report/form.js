import { answerOf, isAnswered, shownFields } from '#domain/forms/answers';
import {
  bandOf,
  describeStopCause,
  hazardsOf,
  initialScore,
  residualScore,
  stopCauses,
} from '#domain/forms/risk';
import { spokenTime } from '../ukTime.js';
import { describeAnswer, describePosition } from '../wording.js';
import {
  drawPhotos,
  drawSignature,
  photoSide,
  SIGNATURE_HEIGHT,
} from './pictures.js';
import { COLOURS, FACT_SHARES } from './sheet.js';
import { cautionsOf } from './timeline.js';

const QUESTION_SHARES = [0.62, 0.38];
const SHORT_LABEL = 40;
const LONG_ANSWER = 200;
const HAZARD_SHARES = [0.24, 0.19, 0.38, 0.19];
const LABEL_ROOM = 32;

const BAND_COLOURS = {
  low: COLOURS.success,
  medium: COLOURS.warning,
  high: COLOURS.danger,
  stop: COLOURS.danger,
};

function scoreCell(template, score, likelihood, severity) {
  if (!score) return { text: 'Not scored', colour: COLOURS.muted };
  const band = bandOf(score, template);
  return {
    text: `${likelihood} × ${severity} = ${score}, ${band}`,
    bold: true,
    colour: BAND_COLOURS[band],
  };
}

function drawHazards(sheet, template, hazards) {
  sheet.columnTitles(
    [
      'Hazard',
      'Before controls\nlikelihood × severity',
      'Controls',
      'After controls\nlikelihood × severity',
    ],
    HAZARD_SHARES,
  );
  for (const hazard of hazards) {
    const controls = (hazard.controls ?? []).map(control => `• ${control}`);
    sheet.row(
      [
        { text: hazard.name, bold: true },
        scoreCell(
          template,
          initialScore(hazard),
          hazard.likelihood,
          hazard.severity,
        ),
        { text: controls.join('\n') || 'None recorded' },
        scoreCell(
          template,
          residualScore(hazard),
          hazard.residualLikelihood,
          hazard.residualSeverity,
        ),
      ],
      HAZARD_SHARES,
    );
  }
}

function drawParticulars(sheet, { submission, template }, causes) {
  if (submission.outcome === 'go') {
    sheet.fact('Outcome', 'Go', { bold: true, colour: COLOURS.success });
  } else if (submission.outcome === 'stop') {
    sheet.fact('Outcome', 'Stop', { bold: true, colour: COLOURS.danger });
    sheet.fact('Why', causes.map(describeStopCause).join('\n'), {
      colour: COLOURS.danger,
    });
  }
  sheet.fact(
    'Submitted',
    `${spokenTime(submission.submittedAt)} by ${submission.engineerName}`,
  );
  sheet.fact('Position', describePosition(submission) || 'Not recorded');
  sheet.fact('Form', `${template.name}, version ${template.version}`);
  for (const caution of cautionsOf(submission)) {
    sheet.fact('Caution', caution, { colour: COLOURS.warning });
  }
}

function answerCell(field, answer, stopsTheJob) {
  const words = describeAnswer(field, answer);
  if (stopsTheJob)
    return {
      text: `${words} (stops the job)`,
      bold: true,
      colour: COLOURS.danger,
    };
  return words
    ? { text: words }
    : { text: field.required ? 'Not answered' : 'None', colour: COLOURS.muted };
}

/** The height that must follow a question on the same page. */
function roomBeneath(sheet, field, answer, hazards) {
  if (hazards.length > 0) return 3 * LABEL_ROOM;
  if (!isAnswered(answer)) return 0;
  return (
    { photo: photoSide(sheet), signature: SIGNATURE_HEIGHT }[field.type] ?? 0
  );
}

/** One submitted form, with its questions as they were asked. */
export async function drawForm(sheet, form, readPhoto) {
  const { submission, template } = form;
  const causes = stopCauses(template, submission);
  const fields = shownFields(template, submission.values);
  const shares = fields.some(({ label }) => label.length > SHORT_LABEL)
    ? QUESTION_SHARES
    : FACT_SHARES;
  drawParticulars(sheet, form, causes);

  for (const [index, field] of fields.entries()) {
    const answer = answerOf(submission.values, field.key);
    const hazards = hazardsOf(field, submission);
    const room = LABEL_ROOM + roomBeneath(sheet, field, answer, hazards);
    const label = { text: field.label };
    if (field.section && field.section !== fields[index - 1]?.section)
      sheet.subheading(field.section, room);
    sheet.makeRoom(room);

    if (hazards.length > 0) {
      sheet.row([label]);
      drawHazards(sheet, template, hazards);
    } else if (field.type === 'signature' && answer) {
      drawSignature(sheet, label, answer, shares);
    } else {
      const stopsTheJob = causes.some(cause => cause.field === field);
      const cell = answerCell(field, answer, stopsTheJob);
      sheet.row(
        [label, cell],
        cell.text.length > LONG_ANSWER ? FACT_SHARES : shares,
      );
      if (field.type === 'photo' && answer)
        await drawPhotos(sheet, answer, readPhoto);
    }
  }
}
