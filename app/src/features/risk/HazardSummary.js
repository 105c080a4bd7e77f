import {
  bandOf,
  initialScore,
  residualScore,
} from '@fieldjob/domain/forms/risk';
import { Badge, Column, Icon, Row, Text } from '../../controls';
import { i18n } from '../../locales/i18n';
import { BAND_TONES } from './bands';

const Score = ({ score, template, soft }) => {
  const band = bandOf(score, template);

  return band ? (
    <Badge
      label={i18n.t('risk:score', { score, band: i18n.t(`risk:band.${band}`) })}
      tone={BAND_TONES[band]}
      soft={soft}
    />
  ) : (
    <Badge label={i18n.t('risk:notScored')} tone="neutral" soft />
  );
};

/** A hazard's name, its score before and after controls, and those controls. */
export const HazardSummary = ({ hazard, template = {}, ...column }) => {
  return (
    <Column gap="xs" {...column}>
      <Text variant="title">{hazard.name}</Text>
      <Row wrap gap="xs">
        <Score soft score={initialScore(hazard)} template={template} />
        <Icon name="arrow-right" size={18} color="muted" />
        <Score score={residualScore(hazard)} template={template} />
        <Text variant="secondary" color="muted">
          {i18n.t('risk:afterControls')}
        </Text>
      </Row>
      <Text variant="secondary" color="muted">
        {hazard.controls.join(' · ') || i18n.t('risk:noControls')}
      </Text>
    </Column>
  );
};
