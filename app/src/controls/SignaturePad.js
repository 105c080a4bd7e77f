import { useTranslation } from 'react-i18next';
import { Line } from 'react-native-svg';
import { makeStyles, useTheme } from '../theme';
import { Button } from './Button';
import { useLater } from './Later';
import { Row } from './Layout';
import { Box } from './primitives';
import { SHEET } from './signatureInk';
import { SignaturePen } from './SignaturePen';
import { SignatureView } from './SignatureView';
import { Text } from './Text';

const BASELINE = { x1: 40, x2: SHEET.width - 40, y1: 260, y2: 260 };

export const SignaturePad = ({ value, onChange, label }) => {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const hasPen = useLater(true, false);

  return (
    <Box>
      <Box style={styles.pad}>
        <SignatureView
          value={value}
          label={label}
          overlay={hasPen && <SignaturePen value={value} onChange={onChange} />}
        >
          <Line {...BASELINE} stroke={colors.outline} strokeWidth={1.5} />
        </SignatureView>
      </Box>
      <Row spread>
        <Text variant="secondary" color="muted" style={styles.hint}>
          {t('signature.hint')}
        </Text>
        <Button
          variant="plain"
          icon="eraser"
          title={t('signature.clear')}
          disabled={!value}
          onPress={() => onChange(undefined)}
        />
      </Row>
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  pad: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  hint: { flex: 1 },
}));
