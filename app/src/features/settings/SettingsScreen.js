import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Card,
  ChoiceGroup,
  DetailRow,
  Later,
  Rows,
  Screen,
} from '../../controls';
import { appVersion } from '../../device/appVersion';
import { selectPreferences, setPreferences } from '../../store/preferences';
import { selectServerUrl } from '../../store/session/selectors';
import { PermissionRow } from './PermissionRow';
import { Profile } from './Profile';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';
import { TurnedAway } from './TurnedAway';

const PERMISSION_ICONS = {
  location: 'map-marker',
  camera: 'camera',
  notifications: 'bell',
};
const APPEARANCES = ['system', 'light', 'dark'];

const Appearance = () => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { appearance } = useSelector(selectPreferences);

  return (
    <Card title={t('appearance.title')}>
      <ChoiceGroup
        hideLabel
        label={t('appearance.title')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`appearance.${value}`),
        }))}
        value={appearance}
        onChange={value => dispatch(setPreferences({ appearance: value }))}
      />
    </Card>
  );
};

export const SettingsScreen = () => {
  const { t } = useTranslation('settings');
  const serverUrl = useSelector(selectServerUrl);

  return (
    <Screen title={t('title')}>
      <Profile />
      <SyncCard />
      <TurnedAway />
      <Card title={t('permissions.title')}>
        <Rows>
          {Object.entries(PERMISSION_ICONS).map(([name, icon]) => (
            <PermissionRow key={name} name={name} icon={icon} />
          ))}
        </Rows>
      </Card>
      <Later>
        <Appearance />
        <Card>
          <Rows>
            <DetailRow label={t('server')} value={serverUrl} />
            <DetailRow label={t('version')} value={appVersion} />
          </Rows>
        </Card>
        <SignOutButton />
      </Later>
    </Screen>
  );
};
