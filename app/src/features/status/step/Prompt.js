import { Announcement, Box, Icon, Row, Text } from '../../../controls';
import { makeStyles, useTheme } from '../../../theme';

/** One line beside the main button, with its answers. It never blocks the screen. */
export const Prompt = ({ tone = 'info', icon, text, announced, children }) => {
  const styles = useStyles();
  const { tint } = useTheme().tones[tone];

  return (
    <Box style={[styles.prompt, { backgroundColor: tint }]}>
      {announced && <Announcement title={text} />}
      <Row style={styles.words}>
        <Icon name={icon} color={tone} />
        <Text variant="strong" style={styles.text}>
          {text}
        </Text>
      </Row>
      <Row gap="none">{children}</Row>
    </Box>
  );
};

const useStyles = makeStyles(({ radius, spacing, target }) => ({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radius.card,
  },
  words: {
    flexGrow: 1,
    flexBasis: '50%',
    minHeight: target.min,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
}));
