import { StyleSheet, View } from 'react-native';

/** Fills its parent. A hidden one keeps its state and layout, so it shows again at no cost. */
export const Pane = ({ hidden, children }) => (
  <View
    collapsable={false}
    aria-hidden={hidden}
    style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
