import { TICKET_SORTS } from '@fieldjob/domain/schedule';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../controls';

export const SortSheet = ({ sort, onChoose, onClose }) => {
  const { t } = useTranslation('tickets');
  const items = TICKET_SORTS.map(value => ({
    label: t(`sort.${value}`),
    selected: value === sort,
    onPress: () => onChoose(value),
  }));

  return <MenuSheet title={t('sortBy')} items={items} onClose={onClose} />;
};
