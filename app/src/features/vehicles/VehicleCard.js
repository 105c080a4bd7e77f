import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  Column,
  IconDisc,
  Row,
  Rows,
  Text,
} from '../../controls';
import { formatNumber } from '../../locales/format';
import { selectDraftsFor } from '../../store/forms/selectors';
import {
  selectCheckTemplates,
  selectLastOdometer,
  selectVehicleChecks,
} from '../../store/forms/vehicles';
import { DraftRow, SubmissionRow } from '../forms/FormRow';

const CHECKS_SHOWN = 5;

export const VehicleCard = ({ vehicle }) => {
  const { t } = useTranslation('vehicles');
  const navigation = useNavigation();
  const vehicleId = vehicle.id;
  const templates = useSelector(selectCheckTemplates);
  const drafts = useSelector(state => selectDraftsFor(state, { vehicleId }));
  const checks = useSelector(state => selectVehicleChecks(state, vehicleId));
  const reading = useSelector(state => selectLastOdometer(state, vehicleId));

  const buttonTitle = ({ id, name }) => {
    const isBegun = drafts.some(draft => draft.templateId === id);
    const title = t(isBegun ? 'continue' : 'start');
    return templates.length > 1 ? `${title}: ${name}` : title;
  };
  const open = ({ id }) =>
    navigation.navigate('Form', { templateId: id, vehicleId });

  return (
    <Card>
      <Row gap="md">
        <IconDisc name="van-utility" />
        <Column grow gap="none">
          <Text role="heading" aria-level={2} variant="heading">
            {vehicle.registration}
          </Text>
          <Text>{[vehicle.make, vehicle.model].filter(Boolean).join(' ')}</Text>
          <Text variant="secondary" color="muted">
            {t('lastReading', { miles: formatNumber(reading) })}
          </Text>
        </Column>
      </Row>
      {templates.map(template => (
        <Button
          key={template.id}
          title={buttonTitle(template)}
          onPress={() => open(template)}
        />
      ))}
      <Rows>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
        {checks
          .slice(-CHECKS_SHOWN)
          .reverse()
          .map(check => (
            <SubmissionRow key={check.id} submission={check} />
          ))}
      </Rows>
    </Card>
  );
};
