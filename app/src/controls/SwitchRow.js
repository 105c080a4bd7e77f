import Switch from '@rneui/themed/dist/Switch';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { ListRow } from './ListRow';
import { Box } from './primitives';

/** The whole row is the switch; the one drawn in it only shows the state. */
export const SwitchRow = ({ label, hint, value, onChange, ...props }) => {
  const { colors } = useTheme();

  return (
    <ListRow
      role="switch"

      aria-checked={Boolean(value)}
      title={label}
      subtitle={hint}
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <Box aria-hidden inert style={styles.drawing}>
          <Switch
            value={Boolean(value)}
            color={colors.success}
            thumbColor={colors.onPrimary}
            activeThumbColor={colors.onPrimary}
            trackColor={{ true: colors.success, false: colors.outline }}
            style={styles.switch}
          />
        </Box>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  switch: { height: 28 },
});
