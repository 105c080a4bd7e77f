import { hazardsOf } from '@fieldjob/domain/forms/risk';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, Touchable } from '../../controls';
import { makeStyles } from '../../theme';
import { HazardSummary } from './HazardSummary';

const Chip = memo(({ label, icon, isChosen, onPress }) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isChosen && styles.chosen]}
      onPress={() => onPress(label)}
    >
      <Icon
        name={isChosen ? 'check' : icon}
        size={18}
        color={isChosen ? 'onPrimary' : 'accent'}
      />
      <Text
        variant="secondary"
        color={isChosen ? 'onPrimary' : 'text'}
        style={styles.chipLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** A chip for each listed hazard, then those found so far with their scores. */
export const HazardList = memo(
  ({ template, field, answers, onOpen, onOther }) => {
    const { t } = useTranslation('risk');
    const styles = useStyles();
    const hazards = hazardsOf(field, answers);

    return (
      <>
        <Row wrap role="group" aria-label={field.label}>
          {field.options.map(name => (
            <Chip
              key={name}
              icon="plus"
              label={name}
              isChosen={hazards.some(hazard => hazard.name === name)}
              onPress={onOpen}
            />
          ))}
          <Chip
            icon="pencil-plus"
            label={t('hazard.other')}
            onPress={onOther}
          />
        </Row>
        {hazards.map(hazard => (
          <Touchable
            key={hazard.name}
            accessibilityHint={t('hazard.edit')}
            style={styles.hazard}
            onPress={() => onOpen(hazard.name)}
          >
            <HazardSummary grow hazard={hazard} template={template} />
            <Icon name="pencil" size={20} />
          </Touchable>
        ))}
      </>
    );
  },
);

const useStyles = makeStyles(({ colors, radius, spacing, target }) => ({
  hazard: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: target.min,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.input,
  },
  chosen: { backgroundColor: colors.primary },
  chipLabel: { flexShrink: 1 },
}));
