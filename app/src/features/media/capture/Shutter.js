import { Box, Touchable } from '../../../controls';
import { makeStyles } from '../../../theme';

/** White for a photo, red for a video, and a red square while recording. */
export const Shutter = ({ label, isVideo, isRecording, ...props }) => {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={styles.ring} {...props}>
      <Box
        style={[styles.disc, isVideo && styles.red, isRecording && styles.stop]}
      />
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, tones, radius }) => ({
  ring: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 42,
    borderWidth: 4,
    borderColor: colors.text,
  },
  disc: {
    width: 66,
    height: 66,
    borderRadius: 33,
    backgroundColor: colors.text,
  },
  red: { backgroundColor: tones.danger.fill },
  stop: { width: 36, height: 36, borderRadius: radius.card },
}));
