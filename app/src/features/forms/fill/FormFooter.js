import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Announcement,
  Button,
  ButtonRow,
  Icon,
  Text,
  Touchable,
} from '../../../controls';
import { makeStyles } from '../../../theme';
import { StopJobSheet } from '../../risk/StopJobSheet';
import { useFilling } from './useFilling';

const countMarked = ({ problems }, marked) =>
  new Set(problems.map(({ field }) => field).filter(key => marked.has(key)))
    .size;

export const FormFooter = ({
  form,
  isAssessment,
  marked,
  onShowProblem,
  onFinish,
  onStopped,
}) => {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const [isStopping, setIsStopping] = useState(false);
  const count = useFilling(form, filling => countMarked(filling, marked));

  const leaveStopped = () => {
    setIsStopping(false);
    onStopped();
  };

  return (
    <>
      {count > 0 && (
        <Touchable style={styles.problems} onPress={onShowProblem}>
          <Announcement title={t('problems', { count })} />
          <Icon name="alert-circle" size={20} color="danger" />
          <Text variant="label" color="danger" style={styles.count}>
            {t('problems', { count })}
          </Text>
          <Text variant="label" color="accent">
            {t('showProblem')}
          </Text>
        </Touchable>
      )}
      <ButtonRow>
        {isAssessment && (
          <Button
            large
            variant="dangerOutlined"
            title={t('risk:stop.title')}
            onPress={() => setIsStopping(true)}
          />
        )}
        <Button
          large
          title={t(isAssessment ? 'review' : 'submit')}
          onPress={onFinish}
        />
      </ButtonRow>
      {isStopping && (
        <StopJobSheet
          form={form}
          onStopped={leaveStopped}
          onClose={() => setIsStopping(false)}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(({ spacing, target }) => ({
  problems: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: target.min,
    paddingVertical: spacing.sm,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  count: { flex: 1 },
}));
