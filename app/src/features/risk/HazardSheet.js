import { answerOf } from '@fieldjob/domain/forms/answers';
import { checkHazard, initialScore } from '@fieldjob/domain/forms/risk';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Announcement,
  Button,
  ButtonRow,
  FieldError,
  FilterChips,
  Sheet,
  Text,
} from '../../controls';
import { problemText } from '../../locales/problemText';
import { HazardControls } from './HazardControls';
import { RiskMatrix } from './RiskMatrix';

const STEPS = ['before', 'controls', 'after'];

const stepToMend = (hazard, { code }) => {
  if (!initialScore(hazard)) return 'before';
  return code === 'hazard_needs_control' ? 'controls' : 'after';
};

/** Score, control, score again. Each tap is saved through `onChange` as it is made. */
export const HazardSheet = ({
  template,
  field,
  hazard,
  onChange,
  onRemove,
  onClose,
}) => {
  const { t } = useTranslation('risk');
  const [step, setStep] = useState('before');
  const [isChecked, setIsChecked] = useState(false);
  const scroller = useRef(null);
  const [problem] = isChecked ? checkHazard(hazard, template) : [];
  const question = t(`hazard.ask.${step}`);

  const goTo = to => {
    setStep(to);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  const finish = scored => {
    const [remaining] = checkHazard(scored, template);
    if (!remaining) return onClose();
    setIsChecked(true);
    goTo(stepToMend(scored, remaining));
  };
  const next = () =>
    step === 'after' ? finish(hazard) : goTo(STEPS[STEPS.indexOf(step) + 1]);
  const scoreBefore = (likelihood, severity) => {
    onChange({ ...hazard, likelihood, severity });
    next();
  };
  const scoreAfter = (residualLikelihood, residualSeverity) => {
    const scored = { ...hazard, residualLikelihood, residualSeverity };
    onChange(scored);
    finish(scored);
  };

  return (
    <Sheet
      title={hazard.name}
      scrollRef={scroller}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            title={t('hazard.remove')}
            onPress={onRemove}
          />
          <Button
            title={t(step === 'after' ? 'done' : 'hazard.next')}
            onPress={next}
          />
        </ButtonRow>
      }
    >
      <FilterChips
        wrap
        label={t('hazard.steps')}
        options={STEPS.map(value => ({
          value,
          label: t(`hazard.step.${value}`),
        }))}
        value={step}
        onChange={goTo}
      />
      <Text variant="strong">{question}</Text>
      <Announcement title={question} />
      <FieldError message={problem && problemText(problem)} />
      {step === 'before' && (
        <RiskMatrix
          label={question}
          template={template}
          likelihood={hazard.likelihood}
          severity={hazard.severity}
          onChange={scoreBefore}
        />
      )}
      {step === 'controls' && (
        <HazardControls
          suggested={answerOf(field.hazards, hazard.name) ?? []}
          controls={hazard.controls}
          onChange={controls => onChange({ ...hazard, controls })}
        />
      )}
      {step === 'after' && (
        <RiskMatrix
          label={question}
          template={template}
          likelihood={hazard.residualLikelihood}
          severity={hazard.residualSeverity}
          maxScore={initialScore(hazard)}
          onChange={scoreAfter}
        />
      )}
    </Sheet>
  );
};
