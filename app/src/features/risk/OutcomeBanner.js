import { useTranslation } from 'react-i18next';
import { Banner, Text } from '../../controls';
import { causeText } from './causeText';

/** Go, or Stop with each of its causes. */
export const OutcomeBanner = ({ causes, children, ...banner }) => {
  const { t } = useTranslation('risk');
  const isStop = causes.length > 0;

  return (
    <Banner
      announced
      tone={isStop ? 'danger' : 'success'}
      icon={isStop ? 'hand-back-right' : 'shield-check'}
      title={t(isStop ? 'outcome.stop' : 'outcome.go')}
      {...banner}
    >
      {causes.map((cause, index) => (
        <Text key={index}>{causeText(cause)}</Text>
      ))}
      {children}
    </Banner>
  );
};
