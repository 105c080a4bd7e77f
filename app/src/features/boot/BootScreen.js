import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { EmptyState, FullPage, Loading } from '../../controls';
import { boot } from '../../store/session/thunks';

const obstacles = {
  failed: { icon: 'database-alert', tone: 'danger', takeOver: false },
  otherTab: { icon: 'tab', tone: 'info', takeOver: true },
};

/** What shows until the phone's saved work has been read. */
export const BootScreen = ({ status }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const obstacle = obstacles[status];

  const bootAgain = () => dispatch(boot({ takeOver: obstacle.takeOver }));

  return (
    <FullPage>
      {obstacle ? (
        <EmptyState
          level={1}
          icon={obstacle.icon}
          tone={obstacle.tone}
          title={t(`boot.${status}.title`)}
          message={t(`boot.${status}.message`)}
          action={{ title: t(`boot.${status}.action`), onPress: bootAgain }}
        />
      ) : (
        <Loading />
      )}
    </FullPage>
  );
};
