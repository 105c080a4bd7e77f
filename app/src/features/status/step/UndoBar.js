import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { announce } from '../../../controls';
import { selectUndoableStep } from '../../../store/status/selectors';
import { undoStep } from '../../../store/status/thunks';
import { ActionButton } from './ActionButton';
import { Prompt } from './Prompt';

/** Offers to undo the last step, and names its job unless that is `ticket`. */
export const UndoBar = ({ ticket }) => {
  const { t } = useTranslation('status');
  const dispatch = useDispatch();
  const step = useSelector(selectUndoableStep);

  const undo = async () => {
    const { saved } = await dispatch(undoStep());
    if (saved) announce(t('undone', { step: t(`done.${step.to}`) }));
  };

  if (!step) return null;
  const done = t(`done.${step.to}`);
  return (
    <Prompt
      tone="neutral"
      icon="check"
      text={step.ticketId === ticket?.id ? done : `${step.reference}: ${done}`}
    >
      <ActionButton variant="plain" title={t('undo')} onPress={undo} />
    </Prompt>
  );
};
