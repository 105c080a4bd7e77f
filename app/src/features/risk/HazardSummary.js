import {
  bandOf,
  initialScore,
  residualScore,
} from '@fieldjob/domain/forms/risk';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Icon, Row, Text } from '../../controls';
import { BAND_TONES } from './bands';

const Score = ({ score, template, soft }) => {
  const { t } = useTranslation('risk');
  const band = bandOf(score, template);

  return band ? (
    <Badge
      label={t('score', { score, band: t(`band.${band}`) })}
      tone={BAND_TONES[band]}
      soft={soft}
    />
  ) : (
    <Badge label={t('notScored')} tone="neutral" soft />
  );
};

/** A hazard's name, its score before and after controls, and those controls. */
export const HazardSummary = ({ hazard, template = {}, ...column }) => {
  const { t } = useTranslation('risk');

  return (
    <Column gap="xs" {...column}>
      <Text variant="title">{hazard.name}</Text>
      <Row wrap gap="xs">
        <Score soft score={initialScore(hazard)} template={template} />
        <Icon name="arrow-right" size={18} color="muted" />
        <Score score={residualScore(hazard)} template={template} />
        <Text variant="secondary" color="muted">
          {t('afterControls')}
        </Text>
      </Row>
      <Text variant="secondary" color="muted">
        {hazard.controls.join(' · ') || t('noControls')}
      </Text>
    </Column>
  );
};
