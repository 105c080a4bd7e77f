import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../controls';

/** Why a list is empty. `elsewhere` counts what the other filters have. */
export const NoTickets = ({ filter, isSearch, elsewhere, onShowAll }) => {
  const { t } = useTranslation('tickets');
  const action = elsewhere > 0 && {
    title: t('empty.showAll', { count: elsewhere }),
    onPress: onShowAll,
  };

  if (!isSearch) {
    return (
      <EmptyState
        icon="clipboard-check-outline"
        title={t([`empty.${filter}`, 'empty.title'])}
        message={!action && t('empty.hint')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={t(action ? 'empty.elsewhere' : 'empty.noMatch', {
        filter: t(`filter.${filter}`),
      })}
      message={!action && t('empty.noMatchHint')}
      action={action}
    />
  );
};
