import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Badge,
  Column,
  ProgressBar,
  Row,
  SectionHeading,
  Text,
} from '../../../controls';
import { selectHasDraft } from '../../../store/forms/selectors';
import { makeStyles } from '../../../theme';
import { useFilling } from './useFilling';

const OUTCOME_BADGES = {
  open: { tone: 'neutral', icon: 'shield-outline', soft: true },
  go: { tone: 'success', icon: 'shield-check' },
  stop: { tone: 'danger', icon: 'hand-back-right' },
};

const liveOutcome = ({ causes, problems }) => {
  if (causes.length > 0) return 'stop';
  return problems.length > 0 ? 'open' : 'go';
};

/** How much is answered, and an assessment's outcome so far. */
export const FormProgress = memo(({ form, isAssessment }) => {
  const { t } = useTranslation('forms');
  const { done, total } = useFilling(form, filling => filling.progress);
  const outcome = useFilling(form, liveOutcome);
  const hasDraft = useSelector(state => selectHasDraft(state, form));
  const count = total > 0 ? t('progress', { done, total }) : t('optional');

  return (
    <Column>
      <Row spread wrap>
        <Text variant="secondary" color="muted">
          {hasDraft ? `${count} · ${t('draftSaved')}` : count}
        </Text>
        {isAssessment && (
          <Badge
            label={t(`risk:live.${outcome}`)}
            {...OUTCOME_BADGES[outcome]}
          />
        )}
      </Row>
      {total > 0 && (
        <ProgressBar
          value={done / total}
          label={count}
          tone={outcome === 'open' ? 'info' : OUTCOME_BADGES[outcome].tone}
        />
      )}
    </Column>
  );
});

export const SectionProgress = memo(({ form, index }) => {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const { title, done, total } = useFilling(form, ({ sections }) => ({
    title: sections[index]?.title,
    ...sections[index]?.progress,
  }));
  const detail =
    done === total ? t('done') : t('sectionProgress', { done, total });

  return (
    <SectionHeading
      title={title}
      detail={total > 0 ? detail : t('optional')}
      style={index > 0 && styles.apart}
    />
  );
});

const useStyles = makeStyles(({ spacing }) => ({
  apart: { marginTop: spacing.sm },
}));
