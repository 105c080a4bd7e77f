import { generalThreadId } from '@fieldjob/domain/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, EmptyState, FilterChips, List, Screen } from '../../controls';
import { useRefresh } from '../../hooks/useRefresh';
import { selectThreads } from '../../store/messages/selectors';
import { selectEngineerId } from '../../store/session/selectors';
import { ThreadCard } from './ThreadCard';

const renderThread = ({ item }) => <ThreadCard thread={item} />;

export const MessagesScreen = ({ navigation }) => {
  const { t } = useTranslation('messages');
  const refresh = useRefresh();
  const engineerId = useSelector(selectEngineerId);
  const threads = useSelector(selectThreads);
  const [filter, setFilter] = useState('all');
  const lists = {
    all: threads,
    unread: threads.filter(({ unread }) => unread.length > 0),
  };

  const writeToOffice = () =>
    navigation.navigate('Thread', { threadId: generalThreadId(engineerId) });

  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={
        <FilterChips
          label={t('filter.label')}
          options={Object.entries(lists).map(([value, list]) => ({
            value,
            label: t(`filter.${value}`),
            count: list.length,
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      footer={
        <Button
          large
          icon="pencil"
          title={t('write')}
          onPress={writeToOffice}
        />
      }
    >
      <List
        data={lists[filter]}
        renderItem={renderThread}
        onRefresh={refresh}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t(`empty.${filter}`)}
            message={t('empty.hint')}
          />
        }
      />
    </Screen>
  );
};
