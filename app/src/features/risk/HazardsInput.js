import { hazardNamed } from '@fieldjob/domain/forms/hazards';
import { hazardsOf } from '@fieldjob/domain/forms/risk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Icon, Row, Text, Touchable } from '../../controls';
import { putHazard, removeHazard } from '../../store/forms/thunks';
import { makeStyles } from '../../theme';
import { useFilling } from '../forms/fill/useFilling';
import { HazardSheet } from './HazardSheet';
import { HazardSummary } from './HazardSummary';
import { NameHazardSheet } from './NameHazardSheet';

const Chip = ({ label, icon, isChosen, onPress }) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isChosen && styles.chosen]}
      onPress={onPress}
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
};

/** A chip for each listed hazard, then those found so far with their scores. */
export const HazardsInput = ({ form, template, field }) => {
  const { t } = useTranslation('risk');
  const styles = useStyles();
  const dispatch = useDispatch();
  const [openName, setOpenName] = useState(null);
  const [isNaming, setIsNaming] = useState(false);
  const answers = useFilling(form, ({ draft }) => ({
    values: draft.values,
    hazards: draft.hazards,
  }));
  const hazards = hazardsOf(field, answers);
  const opened = hazards.find(({ name }) => name === openName);

  const put = hazard => dispatch(putHazard(form, hazard));
  const open = name => {
    const hazard = hazardNamed(field, answers, name);
    put(hazard);
    setIsNaming(false);
    setOpenName(hazard.name);
  };

  return (
    <>
      <Row wrap role="group" aria-label={field.label}>
        {field.options.map(name => (
          <Chip
            key={name}
            icon="plus"
            label={name}
            isChosen={hazards.some(hazard => hazard.name === name)}
            onPress={() => open(name)}
          />
        ))}
        <Chip
          icon="pencil-plus"
          label={t('hazard.other')}
          onPress={() => setIsNaming(true)}
        />
      </Row>
      {hazards.map(hazard => (
        <Touchable
          key={hazard.name}
          accessibilityHint={t('hazard.edit')}
          style={styles.hazard}
          onPress={() => setOpenName(hazard.name)}
        >
          <HazardSummary grow hazard={hazard} template={template} />
          <Icon name="pencil" size={20} />
        </Touchable>
      ))}
      {isNaming && (
        <NameHazardSheet onName={open} onClose={() => setIsNaming(false)} />
      )}
      {opened && (
        <HazardSheet
          template={template}
          field={field}
          hazard={opened}
          onChange={put}
          onRemove={() => dispatch(removeHazard(form, opened))}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
};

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
