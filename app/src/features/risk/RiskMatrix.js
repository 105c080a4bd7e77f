import { bandOf, RISK_LEVELS } from '@fieldjob/domain/forms/risk';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { Box, Column, Row, Text, Touchable } from '../../controls';
import { i18n } from '../../locales/i18n';
import { isLineShort, makeStyles } from '../../theme';
import { BAND_TONES } from './bands';

const LIKELIEST_FIRST = [...RISK_LEVELS].reverse();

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

/** Given a `title`, a cell names its own column. */
const Cell = ({ title, score, band, checked, isFaded, ...touchable }) => {
  const styles = useStyles();
  const shade = isFaded ? 'Faded' : '';
  const ink = styles[`${band}${shade}Ink`];

  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      style={[
        styles.cell,
        title ? styles.titled : styles.column,
        styles[`${band}${shade}`],
        checked && styles.checked,
      ]}
      {...touchable}
    >
      <Text variant="header" style={ink}>
        {title ?? score}
      </Text>
      <Text variant="caption" numberOfLines={1} style={ink}>
        {title ? `${score} ${bandWords[band]}` : bandWords[band]}
      </Text>
    </Touchable>
  );
};

const Grid = ({ cellAt }) => {
  const styles = useStyles();

  return (
    <Box style={styles.grid}>
      <Text aria-hidden variant="badge" color="muted" style={styles.head}>
        {words.likelihood}
      </Text>
      {LIKELIEST_FIRST.map(row => (
        <Box key={row} style={styles.row}>
          <Text aria-hidden variant="caption" style={styles.side}>
            {words.likelihoods[row - 1]}
          </Text>
          {RISK_LEVELS.map(column => cellAt(row, column))}
        </Box>
      ))}
      <Box aria-hidden style={styles.row}>
        <Box style={styles.side} />
        {words.severities.map(word => (
          <Text
            key={word}
            variant="caption"
            numberOfLines={1}
            style={styles.foot}
          >
            {word}
          </Text>
        ))}
      </Box>
      <Box aria-hidden style={styles.row}>
        <Box style={styles.side} />
        <Text variant="badge" color="muted" style={styles.foot}>
          {words.severity}
        </Text>
      </Box>
    </Box>
  );
};

/** Five cells of large text cannot fit across a phone, so each row wraps under its name. */
const WrappedRows = ({ cellAt }) => (
  <Column gap="lg">
    {LIKELIEST_FIRST.map(row => (
      <Column key={row} gap="xs">
        <Text aria-hidden variant="label">
          {words.likelihoods[row - 1]}
        </Text>
        <Row wrap gap="xs">
          {RISK_LEVELS.map(column =>
            cellAt(row, column, words.severities[column - 1]),
          )}
        </Row>
      </Column>
    ))}
  </Column>
);

/** One tap gives `onChange(likelihood, severity)`. Scores above `maxScore` are off. */
export const RiskMatrix = ({
  label,
  template,
  likelihood,
  severity,
  maxScore,
  onChange,
}) => {
  const Cells = isLineShort() ? WrappedRows : Grid;

  const cellAt = (row, column, title) => {
    const score = row * column;
    const band = bandOf(score, template);
    const checked = row === likelihood && column === severity;
    const disabled = score > maxScore;
    return (
      <Cell
        key={column}
        aria-label={nameOf(row, column, band)}
        {...{ title, score, band, checked, disabled }}
        isFaded={disabled || (Boolean(likelihood) && !checked)}
        onPress={() => onChange(row, column)}
      />
    );
  };

  return (
    <Box role="radiogroup" aria-label={label}>
      <Cells cellAt={cellAt} />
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

const useStyles = makeStyles(
  ({ colors, tones, radius, spacing, target, textRoom }) => ({
    ...Object.fromEntries(bandColours(tones)),
    grid: { gap: 2, marginHorizontal: -spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
    side: { width: '17%', paddingRight: 2, textAlign: 'right' },
    head: { paddingLeft: spacing.sm },
    foot: { flex: 1, textAlign: 'center' },
    column: { flex: 1 },
    titled: { flexGrow: 1, flexBasis: textRoom(68), padding: spacing.xs },
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: target.min + spacing.xs,
      borderRadius: radius.card - 2,
    },
    checked: {
      boxShadow: `inset 0 0 0 3px ${colors.text}, inset 0 0 0 5px ${colors.card}`,
    },
  }),
);
