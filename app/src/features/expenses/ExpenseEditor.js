import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ButtonRow, Screen, showToast, Text } from '../../controls';
import { problemsByField } from '../../locales/problemText';
import { checkDraft, selectExpenseDraft } from '../../store/expenses/selectors';
import {
  deleteExpense,
  editExpense,
  submitExpense,
} from '../../store/expenses/thunks';
import { RefusalBanner } from '../shared/RefusalBanner';
import { useDeleteAction } from '../shared/useDeleteAction';
import { COST_FIELDS, CostCard } from './CostCard';
import { DetailsCard } from './DetailsCard';

/** Every keystroke is stored. Save and Submit both hold it to the rules. */
export const ExpenseEditor = ({ blank, isNew, onDone }) => {
  const { t } = useTranslation('expenses');
  const dispatch = useDispatch();
  const stored = useSelector(state => selectExpenseDraft(state, blank.id));
  const [showsErrors, setShowsErrors] = useState(!isNew);
  const scroller = useRef(null);
  const detailsTop = useRef(0);
  const draft = stored ?? blank;
  const problems = checkDraft(draft);
  const errors = problemsByField(showsErrors ? problems : []);

  const change = changes => dispatch(editExpense(blank, changes));
  const leaveWith = notice => {
    showToast(t(notice));
    onDone();
  };
  const pointOutProblems = () => {
    const isInCost = problems.some(({ field }) => COST_FIELDS.includes(field));
    Keyboard.dismiss();
    setShowsErrors(true);
    scroller.current.scrollTo({ y: isInCost ? 0 : detailsTop.current });
  };
  const ifValid = action => (problems.length > 0 ? pointOutProblems : action);
  const saveDraft = async () => {
    if (await change({})) leaveWith('saved');
  };
  const submit = async () => {
    const { saved } = await dispatch(submitExpense(draft.id));
    if (saved) leaveWith('submitted');
  };
  const deletion = useDeleteAction({
    enabled: Boolean(stored),
    label: t('deleteDraft'),
    title: t('confirmDelete.title'),
    message: t('confirmDelete.message'),
    onDelete: async () => {
      if (await dispatch(deleteExpense(draft.id))) leaveWith('deleted');
    },
  });

  const buttons = (
    <ButtonRow>
      <Button
        large
        variant="outlined"
        title={t('save')}
        onPress={ifValid(saveDraft)}
      />
      <Button large title={t('submit')} onPress={ifValid(submit)} />
    </ButtonRow>
  );

  return (
    <Screen
      title={t(isNew ? 'add' : 'edit')}
      actions={deletion.actions}
      footer={buttons}
      scrollRef={scroller}
    >
      <RefusalBanner
        collection="expenses"
        id={draft.id}
        title={t('refused.title')}
        advice={t('refused.next')}
      />
      <CostCard draft={draft} errors={errors} onChange={change} />
      <View
        onLayout={event => (detailsTop.current = event.nativeEvent.layout.y)}
      >
        <DetailsCard draft={draft} errors={errors} onChange={change} />
      </View>
      <Text variant="secondary" color="muted">
        {t('finalHint')}
      </Text>
      {deletion.sheet}
    </Screen>
  );
};
