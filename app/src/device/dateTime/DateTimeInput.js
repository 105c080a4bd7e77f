import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import { useTheme } from '../../theme';
import { useDateTimeStyles } from './styles';

const MODES = {
  date: {
    stored: 'YYYY-MM-DD',
    shown: 'ddd D MMM YYYY',
    icon: 'calendar-blank-outline',
    iosDisplay: 'inline',
  },
  time: {
    stored: 'HH:mm',
    shown: 'HH:mm',
    icon: 'clock-outline',
    iosDisplay: 'spinner',
  },
};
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
  const styles = useDateTimeStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { stored, shown, icon, iosDisplay } = MODES[mode];
  // moment reads and writes these in the phone's own zone.
  const toDate = text => (text ? moment(text, stored).toDate() : undefined);
  const nearestToNow = () => {
    const now = moment().format(stored);
    return (now < min && min) || (now > max && max) || now;
  };
  const text = value ? moment(value, stored).format(shown) : placeholder;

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
        aria-valuetext={text}
        onPress={handlePress}
        style={({ pressed }) => [
          styles.field,
          styles.row,
          invalid && styles.invalid,
          pressed && styles.pressed,
        ]}
      >
        <Text style={[styles.text, !value && styles.placeholder]}>{text}</Text>
        <MaterialDesignIcons
          name={icon}
          size={22}
          color={theme.colors.accent}
        />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          {...picker}
          display={iosDisplay}
          locale="en-GB"
          themeVariant={theme.mode}
          accentColor={theme.colors.accent}
        />
      )}
    </>
  );
};
