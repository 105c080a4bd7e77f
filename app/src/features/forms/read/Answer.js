import {
  answerOf,
  isAnswered,
  isMediaField,
} from '@fieldjob/domain/forms/answers';
import { hazardsOf } from '@fieldjob/domain/forms/risk';
import { Badge, Column, Row, SignatureView, Text } from '../../../controls';
import { i18n } from '../../../locales/i18n';
import { makeStyles } from '../../../theme';
import { MediaGrid } from '../../media/MediaGrid';
import { HazardSummary } from '../../risk/HazardSummary';
import { optionText, optionTone, typedText } from '../answerText';

const SHORT_ANSWER = 12;

const Value = ({ template, field, value, answers }) => {
  if (field.hazards) {
    return hazardsOf(field, answers).map(hazard => (
      <HazardSummary key={hazard.name} hazard={hazard} template={template} />
    ));
  }
  if (isMediaField(field)) {
    return <MediaGrid kind={field.type} mediaIds={value} />;
  }
  if (field.type === 'signature') {
    return <SignatureView label={field.label} value={value} />;
  }
  return (
    <Text selectable variant="strong">
      {Array.isArray(value) ? value.join(', ') : typedText(field, value)}
    </Text>
  );
};

/** A question as it was asked, with its answer beside it or beneath it. */
export const Answer = ({ template, field, answers }) => {
  const styles = useStyles();
  const value = answerOf(answers.values, field.key);
  const isGiven = isAnswered(value) || hazardsOf(field, answers).length > 0;
  const isShortChoice =
    ['boolean', 'single'].includes(field.type) &&
    String(value).length <= SHORT_ANSWER;

  if (isGiven && !isShortChoice) {
    return (
      <Column style={styles.answer}>
        <Text variant="secondary" color="muted">
          {field.label}
        </Text>
        <Value {...{ template, field, value, answers }} />
      </Column>
    );
  }
  const tone = isGiven && optionTone(field, value);
  return (
    <Row wrap style={styles.answer}>
      <Text variant="secondary" color="muted" style={styles.question}>
        {field.label}
      </Text>
      <Column>
        {isGiven ? (
          <Badge
            label={optionText(field, value)}
            tone={tone}
            soft={tone !== 'danger'}
          />
        ) : (
          <Text variant="secondary" color="muted">
            {i18n.t('forms:notAnswered')}
          </Text>
        )}
      </Column>
    </Row>
  );
};

const useStyles = makeStyles(({ spacing, textRoom }) => ({
  answer: { paddingVertical: spacing.sm },
  question: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(100) },
}));
