import { name as NAME_SCHEMA } from '@fieldjob/domain/schemas/parts';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, TextField } from '../../controls';

/** The template's suggestions to tick, and the engineer's own in free text. */
export const HazardControls = ({ suggested, controls, onChange }) => {
  const { t } = useTranslation('risk');
  const ticked = controls.filter(control => suggested.includes(control));
  const own = controls.filter(control => !suggested.includes(control));

  const change = (chosen, typed) =>
    onChange([
      ...suggested.filter(control => chosen.includes(control)),
      ...typed.filter(control => control !== ''),
    ]);

  return (
    <>
      {suggested.length > 0 && (
        <ChoiceGroup
          multiple
          stacked
          hideLabel
          label={t('hazard.ask.controls')}
          hint={t('hazard.controlsHint')}
          options={suggested.map(value => ({ value, label: value }))}
          value={ticked}
          onChange={chosen => change(chosen, own)}
        />
      )}
      <TextField
        label={t('hazard.ownControl')}
        defaultValue={own.join('; ')}
        maxLength={NAME_SCHEMA.maxLength}
        onChangeText={text => change(ticked, [text.trim()])}
      />
    </>
  );
};
