// The input for each type of field. Each takes `{form, template, field, value, invalid, onChange}`.
import { maxItemsOf } from '@fieldjob/domain/forms/answers';
import { numberFromText } from '@fieldjob/domain/forms/filling';
import { CUSTOMER_NAME_FIELD } from '@fieldjob/domain/forms/signOff';
import { ODOMETER_FIELD } from '@fieldjob/domain/forms/vehicleCheck';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ChoiceGroup,
  Column,
  IconButton,
  Row,
  SignaturePad,
  TextField,
} from '../../../controls';
import { DateTimeInput } from '../../../device/dateTime/DateTimeInput';
import { formatNumber } from '../../../locales/format';
import { selectLastOdometer } from '../../../store/forms/vehicles';
import { NONE } from '../../../store/memo';
import { MediaPicker } from '../../media/MediaPicker';
import { HazardsInput } from '../../risk/HazardsInput';
import { optionText, optionTone } from '../answerText';

// Longer options than this read better one to a line.
const SHORT_OPTION = 16;
// An iPhone's number pads have no minus sign.
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const Typed = ({ field, invalid, ...input }) => (
  <TextField
    hideLabel
    label={field.label}
    required={field.required}
    aria-invalid={invalid}
    {...input}
  />
);

const TextInput = ({ field, value = '', invalid, onChange }) => {
  const isName = field.key === CUSTOMER_NAME_FIELD.key;

  return (
    <Typed
      field={field}
      invalid={invalid}
      value={value}
      grows={!isName}
      autoCapitalize={isName ? 'words' : 'sentences'}
      autoCorrect={!isName}
      onChangeText={onChange}
    />
  );
};

const NumberInput = ({ form, field, value = '', invalid, onChange }) => {
  const { t } = useTranslation('vehicles');
  // "12." is the number 12, so the text is kept apart while it is typed.
  const [text, setText] = useState(String(value));
  const lastReading = useSelector(
    state =>
      form.vehicleId &&
      field.key === ODOMETER_FIELD.key &&
      selectLastOdometer(state, form.vehicleId),
  );

  const change = next => {
    setText(next);
    onChange(numberFromText(next));
  };

  return (
    <Typed
      field={field}
      invalid={invalid}
      value={text}
      hint={
        lastReading && t('lastReading', { miles: formatNumber(lastReading) })
      }
      keyboardType={field.min >= 0 ? 'decimal-pad' : SIGNED_KEYPAD}
      onChangeText={change}
    />
  );
};

const Choices = memo(({ field, value, onChange }) => {
  const options = (
    field.type === 'boolean' ? [true, false] : field.options
  ).map(option => ({
    value: option,
    label: optionText(field, option),
    tone: optionTone(field, option),
  }));

  // A second tap takes back an answer that was never needed.
  const choose = next =>
    onChange(next === value && !field.required ? undefined : next);

  return (
    <ChoiceGroup
      hideLabel
      label={field.label}
      options={options}
      value={value}
      multiple={field.type === 'multi'}
      stacked={options.some(({ label }) => label.length > SHORT_OPTION)}
      onChange={choose}
    />
  );
});

// Choices look the same when at fault, so a page of errors redraws none of them.
const ChoiceInput = ({ field, value, onChange }) => (
  <Choices field={field} value={value} onChange={onChange} />
);

const DateInput = ({ field, value, invalid, onChange }) => {
  const { t } = useTranslation('forms');

  return (
    <Row gap="none">
      <Column grow>
        <DateTimeInput
          label={field.label}
          placeholder={t('chooseDate')}
          value={value}
          invalid={invalid}
          onChange={onChange}
        />
      </Column>
      {value && !field.required && (
        <IconButton
          icon="close"
          color="muted"
          label={t('clear', { label: field.label })}
          onPress={() => onChange(undefined)}
        />
      )}
    </Row>
  );
};

const MediaInput = ({ form, template, field, value = NONE, onChange }) => (
  <MediaPicker
    kind={field.type}
    label={field.label}
    mediaIds={value}
    max={maxItemsOf(field)}
    owner={{
      ownerType: template.kind === 'vehicle_check' ? 'vehicle_check' : 'form',
      ownerId: form.id,
    }}
    onChange={onChange}
  />
);

const SignatureInput = ({ field, value, onChange }) => (
  <SignaturePad label={field.label} value={value} onChange={onChange} />
);

const INPUTS = {
  text: { Input: TextInput, icon: 'text' },
  number: { Input: NumberInput, icon: 'numeric' },
  boolean: { Input: ChoiceInput, icon: 'help' },
  single: { Input: ChoiceInput, icon: 'format-list-bulleted' },
  multi: { Input: ChoiceInput, icon: 'format-list-checks' },
  date: { Input: DateInput, icon: 'calendar' },
  photo: { Input: MediaInput, icon: 'camera' },
  video: { Input: MediaInput, icon: 'video' },
  signature: { Input: SignatureInput, icon: 'draw' },
};
const HAZARDS = { Input: HazardsInput, icon: 'alert' };

export const inputFor = field => (field.hazards ? HAZARDS : INPUTS[field.type]);
