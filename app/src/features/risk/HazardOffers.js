import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, ButtonRow, Card, Column, Rows, Text } from '../../controls';
import { formatDateTime } from '../../locales/format';
import { selectHazardOffers } from '../../store/forms/filling';
import { putHazard, ruleOutHazard } from '../../store/forms/thunks';
import { makeStyles } from '../../theme';
import { HazardSummary } from './HazardSummary';

const areSame = (shown, latest) =>
  shown.length === latest.length &&
  shown.every(
    ({ hazard, source }, at) =>
      source === latest[at].source && hazard.name === latest[at].hazard.name,
  );

/** Hazards from earlier assessments here, to confirm or rule out one by one. */
export const HazardOffers = memo(({ form, template }) => {
  const { t } = useTranslation('risk');
  const styles = useStyles();
  const dispatch = useDispatch();
  const offers = useSelector(state => selectHazardOffers(state, form), areSame);

  const sourceText = ({ submittedAt, finishedAt, engineerName }) =>
    t(submittedAt ? 'offers.thisVisit' : 'offers.earlierVisit', {
      engineerName,
      when: formatDateTime(submittedAt ?? finishedAt),
    });

  return (
    <Card tone="warning" title={t('offers.title')}>
      <Text variant="secondary" color="muted">
        {t('offers.hint')}
      </Text>
      <Rows>
        {offers.map(({ hazard, source }) => (
          <Column key={hazard.name} style={styles.offer}>
            <HazardSummary hazard={hazard} template={template} />
            <Text variant="caption" color="muted">
              {sourceText(source)}
            </Text>
            <ButtonRow>
              <Button
                variant="outlined"
                title={t('offers.ruleOut')}
                aria-label={`${t('offers.ruleOut')}: ${hazard.name}`}
                onPress={() => dispatch(ruleOutHazard(form, hazard))}
              />
              <Button
                variant="outlined"
                icon="check"
                title={t('offers.confirm')}
                aria-label={`${t('offers.confirm')}: ${hazard.name}`}
                onPress={() => dispatch(putHazard(form, hazard))}
              />
            </ButtonRow>
          </Column>
        ))}
      </Rows>
    </Card>
  );
});

const useStyles = makeStyles(({ spacing }) => ({
  offer: { paddingVertical: spacing.md },
}));
