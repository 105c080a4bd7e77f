import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuSheet } from '../../../controls';
import { formatDateTime } from '../../../locales/format';
import { STEP_ICONS } from '../steps';
import { CorrectionSheet } from './CorrectionSheet';

/** Steps only run forward, so once Undo has gone a note puts the record right. */
export const CorrectionButton = ({ events }) => {
  const { t } = useTranslation('status');
  const [isChoosing, setChoosing] = useState(false);
  const [chosen, setChosen] = useState(null);

  const begin = () =>
    events.length === 1 ? setChosen(events[0]) : setChoosing(true);

  return (
    <>
      <Button
        variant="plain"
        icon="pencil-outline"
        title={t('correction.begin')}
        onPress={begin}
      />
      {isChoosing && (
        <MenuSheet
          title={t('correction.which')}
          items={events.map(event => ({
            label: t(`done.${event.to}`),
            hint: formatDateTime(event.at),
            icon: STEP_ICONS[event.to],
            onPress: () => setChosen(event),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
      {chosen && (
        <CorrectionSheet event={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
};
