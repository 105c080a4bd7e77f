import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../controls';

export const ReassessButton = ({ ticket, templateId, ...button }) => {
  const { t } = useTranslation('risk');
  const navigation = useNavigation();

  const open = () =>
    navigation.navigate('Form', { templateId, ticketId: ticket.id });

  return (
    <Button
      icon="shield-refresh"
      title={t('reassess')}
      onPress={open}
      {...button}
    />
  );
};
