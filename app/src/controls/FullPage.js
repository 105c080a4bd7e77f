import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';

/** A centred notice in place of a screen. It needs no navigator. */
export const FullPage = ({ children }) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingBottom: bottom }]}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.primary },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
