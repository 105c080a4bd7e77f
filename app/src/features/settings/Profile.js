import { useSelector } from 'react-redux';
import { Card, Column, IconDisc, Row, Text } from '../../controls';
import { selectCompany, selectEngineer } from '../../store/session/selectors';

export const Profile = () => {
  const engineer = useSelector(selectEngineer);
  const company = useSelector(selectCompany);

  return (
    <Card>
      <Row gap="md">
        <IconDisc filled name="account-hard-hat" size={64} />
        <Column grow gap="none">
          <Text variant="heading">{engineer?.displayName}</Text>
          <Text>{company?.name}</Text>
          <Text variant="secondary" color="muted">
            {engineer?.email}
          </Text>
        </Column>
      </Row>
    </Card>
  );
};
