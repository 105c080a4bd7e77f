import { bandOf, RISK_LEVELS } from '@fieldjob/domain/forms/risk';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { Box, Text, Touchable } from '../../controls';
import { i18n } from '../../locales/i18n';
import { makeStyles } from '../../theme';
import { BAND_TONES } from './bands';

const LIKELIEST_FIRST = [...RISK_LEVELS].reverse();
// Five cells must still fit across a phone.
const MAX_TEXT_SCALE = 1.2;

const words = i18n.t('risk:matrix', { returnObjects: true });
const bandWords = i18n.t('risk:band', { returnObjects: true });

const nameOf = weakMapMemoize((likelihood, severity, band) =>
  i18n.t('risk:cell', {
    likelihood: words.likelihoods[likelihood - 1],
    severity: words.severities[severity - 1],
    score: likelihood * severity,
    band: bandWords[band],
  }),
);

const Small = ({ style, ...props }) => (
  <Text
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
    style={[useStyles().small, style]}
    {...props}
  />
);

const Cell = ({ score, band, checked, isFaded, ...touchable }) => {
  const styles = useStyles();
  const shade = isFaded ? 'Faded' : '';
  const ink = styles[`${band}${shade}Ink`];

  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      style={[
        styles.cell,
        styles[`${band}${shade}`],
        checked && styles.checked,
      ]}
      {...touchable}
    >
      <Small variant="title" style={[styles.score, ink]}>
        {score}
      </Small>
      <Small numberOfLines={1} style={ink}>
        {bandWords[band]}
      </Small>
    </Touchable>
  );
};

/** One tap gives `onChange(likelihood, severity)`. Scores above `maxScore` are off. */
export const RiskMatrix = ({
  label,
  template,
  likelihood,
  severity,
  maxScore,
  onChange,
}) => {
  const styles = useStyles();

  const cellAt = (row, column) => {
    const score = row * column;
    const band = bandOf(score, template);
    const checked = row === likelihood && column === severity;
    const disabled = score > maxScore;
    return (
      <Cell
        key={column}
        aria-label={nameOf(row, column, band)}
        {...{ score, band, checked, disabled }}
        isFaded={disabled || (Boolean(likelihood) && !checked)}
        onPress={() => onChange(row, column)}
      />
    );
  };

  return (
    <Box role="radiogroup" aria-label={label} style={styles.matrix}>
      <Small aria-hidden variant="badge" color="muted" style={styles.head}>
        {words.likelihood}
      </Small>
      {LIKELIEST_FIRST.map(row => (
        <Box key={row} style={styles.row}>
          <Small aria-hidden style={styles.side}>
            {words.likelihoods[row - 1]}
          </Small>
          {RISK_LEVELS.map(column => cellAt(row, column))}
        </Box>
      ))}
      <Box aria-hidden style={styles.row}>
        <Box style={styles.side} />
        {words.severities.map(word => (
          <Small key={word} numberOfLines={1} style={styles.foot}>
            {word}
          </Small>
        ))}
      </Box>
      <Box aria-hidden style={styles.row}>
        <Box style={styles.side} />
        <Small variant="badge" color="muted" style={styles.foot}>
          {words.severity}
        </Small>
      </Box>
    </Box>
  );
};

const bandColours = tones =>
  Object.entries(BAND_TONES).flatMap(([band, tone]) => [
    [band, { backgroundColor: tones[tone].fill }],
    [`${band}Ink`, { color: tones[tone].onFill }],
    [`${band}Faded`, { backgroundColor: tones[tone].tint }],
    [`${band}FadedInk`, { color: tones[tone].text }],
  ]);

const useStyles = makeStyles(({ colors, tones, radius, spacing, target }) => ({
  ...Object.fromEntries(bandColours(tones)),
  matrix: { gap: 2, marginHorizontal: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  small: { fontSize: 12, lineHeight: 16 },
  score: { fontSize: 17, lineHeight: 22 },
  side: { width: '17%', paddingRight: 2, textAlign: 'right' },
  head: { paddingLeft: spacing.sm },
  foot: { flex: 1, textAlign: 'center' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: target.min + spacing.xs,
    borderRadius: radius.card - 2,
  },
  checked: {
    boxShadow: `inset 0 0 0 3px ${colors.text}, inset 0 0 0 5px ${colors.card}`,
  },
}));
