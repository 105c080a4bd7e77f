import { answerOf, isAnswered } from '@fieldjob/domain/forms/answers';
import { memo, useCallback } from 'react';
import { useDispatch } from 'react-redux';
import {
  Banner,
  Card,
  Column,
  FieldError,
  IconDisc,
  Row,
  Text,
} from '../../../controls';
import { i18n } from '../../../locales/i18n';
import { problemText } from '../../../locales/problemText';
import { answerField } from '../../../store/forms/thunks';
import { makeStyles } from '../../../theme';
import { inputFor } from './inputs';
import { useFilling } from './useFilling';

// Beneath a longer list than this, an error would be off the screen.
const MOST_OPTIONS_IN_VIEW = 6;

const stateOf = ({ draft, problems, causes }, { key }, showsProblem) => {
  const problem = showsProblem && problems.find(({ field }) => field === key);
  return {
    value: answerOf(draft.values, key),
    error: problem ? problemText(problem) : undefined,
    stop: causes.find(({ field }) => field?.key === key)?.cause,
  };
};

const Question = memo(({ field, icon, hasValue, isAtFault }) => {
  const styles = useStyles();

  return (
    <Row gap="md" style={styles.head}>
      <IconDisc
        name={hasValue && !isAtFault ? 'check' : icon}
        size={32}
        tone={isAtFault ? 'danger' : 'info'}
        filled={hasValue}
      />
      <Column grow gap="none" style={styles.words}>
        <Text variant="title">
          {field.label}
          {field.required && (
            <Text aria-hidden variant="title" color="danger">
              {'\u00a0*'}
            </Text>
          )}
        </Text>
        {field.help ? (
          <Text variant="secondary" color="muted">
            {field.help}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
});

/** One question: its words, the input for its type, and what is wrong with it. */
export const FieldCard = memo(({ form, template, field, showsProblem }) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { value, error, stop } = useFilling(form, filling =>
    stateOf(filling, field, showsProblem),
  );
  const { Input, icon } = inputFor(field);
  const isAtFault = Boolean(error || stop);
  const isTall = field.options?.length > MOST_OPTIONS_IN_VIEW;

  const answer = useCallback(
    next => dispatch(answerField(form, field.key, next)),
    [dispatch, form, field.key],
  );

  return (
    <Card style={isAtFault && styles.atFault}>
      <Question
        field={field}
        icon={icon}
        hasValue={isAnswered(value)}
        isAtFault={isAtFault}
      />
      {isTall && <FieldError message={error} />}
      <Input
        form={form}
        template={template}
        field={field}
        value={value}
        invalid={Boolean(error)}
        onChange={answer}
      />
      {!isTall && <FieldError message={error} />}
      {stop && (
        <Banner
          tone="danger"
          icon="hand-back-right"
          title={i18n.t(`risk:stops.${stop}`)}
          message={i18n.t('risk:stops.advice')}
        />
      )}
    </Card>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  atFault: { borderColor: colors.danger },
  head: { alignItems: 'flex-start' },
  words: { paddingTop: spacing.xs },
}));
