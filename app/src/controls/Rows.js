import Divider from '@rneui/themed/dist/Divider';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';

/** Draws a rule between its children: DetailRows, ListRows or SwitchRows. */
export const Rows = ({ children }) => {
  const { colors } = useTheme();

  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider color={colors.border} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
};
