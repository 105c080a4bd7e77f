import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { announce, showToast } from '../../../controls';
import { problemText } from '../../../locales/problemText';
import { selectTemplate } from '../../../store/records';
import { takeStep } from '../../../store/status/thunks';
import { STEP_ICONS } from '../steps';
import { ActionButton } from './ActionButton';

/** Takes a ticket to `to`. A blocked step says why, and opens what is missing. */
export const StepButton = ({ ticket, to, ...button }) => {
  const { t } = useTranslation('status');
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();

  const step = async () => {
    const { saved, problems } = await dispatch(takeStep(ticket, to));
    const [problem] = problems;
    if (saved) announce(t(`done.${to}`));
    if (!problem) return;
    showToast(problemText(problem), { tone: 'warning' });
    const { templateId } = problem.params;
    if (selectTemplate(store.getState(), templateId)) {
      navigation.navigate('Form', { templateId, ticketId: ticket.id });
    }
  };

  return (
    <ActionButton
      ticket={ticket}
      pausesOthers={ticket.status === 'assigned'}
      icon={STEP_ICONS[to]}
      onPress={step}
      {...button}
    />
  );
};
