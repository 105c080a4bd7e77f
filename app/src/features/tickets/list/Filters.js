import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../controls';
import { byFilter } from '../../../store/tickets/listing';

/** The filters, with their counts of `tickets`. */
export const Filters = ({ tickets, ...chips }) => {
  const { t } = useTranslation('tickets');
  const options = Object.entries(byFilter(tickets)).map(([value, list]) => ({
    value,
    label: t(`filter.${value}`),
    count: list.length,
  }));

  return <FilterChips label={t('filters')} options={options} {...chips} />;
};
