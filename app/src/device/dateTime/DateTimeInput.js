import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { useTheme } from '../../theme';
import { DateTimeBox, MODES, shownValue } from './DateTimeBox';

const MONDAY = 1;

export const DateTimeInput = ({
  mode = 'date',
  value,
  onChange,
  label,
  placeholder,
  min,
  max,
  invalid = false,
}) => {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { stored } = MODES[mode];
  // moment reads and writes these in the phone's own zone.
  const toDate = text => (text ? moment(text, stored).toDate() : undefined);
  const nearestToNow = () => {
    const now = moment().format(stored);
    return (now < min && min) || (now > max && max) || now;
  };

  const picker = {
    mode,
    value: toDate(value || nearestToNow()),
    minimumDate: toDate(min),
    maximumDate: toDate(max),
    onValueChange: (_event, date) => onChange(moment(date).format(stored)),
  };

  const handlePress = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...picker,
        is24Hour: true,
        firstDayOfWeek: MONDAY,
      });
      return;
    }
    // iOS reports only a change, so the value that it opens on must be taken here.
    if (!value && !isOpen) onChange(nearestToNow());
    setIsOpen(!isOpen);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={shownValue(mode, value) || placeholder}
        onPress={handlePress}
      >
        {({ pressed }) => (
          <DateTimeBox {...{ mode, value, placeholder, invalid, pressed }} />
        )}
      </Pressable>
      {isOpen && (
        <DateTimePicker
          {...picker}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale="en-GB"
          themeVariant={theme.mode}
          accentColor={theme.colors.accent}
        />
      )}
    </>
  );
};
