import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Banner, Button, ButtonRow, Column, Text } from '../../controls';
import { confirmLongShift } from '../../store/timesheet/thunks';

/** Asks about an entry that has been open too `long`, or that starts in the `future`. */
export const ClockPrompt = ({ entry, doubt, onCorrect }) => {
  const { t } = useTranslation('timesheet');
  const dispatch = useDispatch();

  return (
    <Banner tone="warning" title={t(`${doubt}.title`)}>
      <Column>
        <Text>{t(`${doubt}.message`)}</Text>
        <ButtonRow>
          {doubt === 'long' && (
            <Button
              variant="outlined"
              title={t('long.confirm')}
              onPress={() => dispatch(confirmLongShift(entry.id))}
            />
          )}
          <Button title={t('correct.title')} onPress={onCorrect} />
        </ButtonRow>
      </Column>
    </Banner>
  );
};
