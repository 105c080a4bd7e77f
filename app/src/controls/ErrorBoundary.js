import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Announcement } from './Announcement';
import { EmptyState } from './EmptyState';
import { FullPage } from './FullPage';

const Failure = ({ onBack, onRetry }) => {
  const { t } = useTranslation();
  const action = onBack
    ? { title: t('crash.goBack'), onPress: onBack }
    : { title: t('tryAgain'), onPress: onRetry };

  return (
    <FullPage>
      <Announcement title={t('crash.title')} />
      <EmptyState
        level={1}
        icon="alert-octagon"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={action}
      />
    </FullPage>
  );
};

/** After a render error, offers `onBack` or, without one, another try. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  retry = () => this.setState({ failed: false });

  render() {
    return this.state.failed ? (
      <Failure onBack={this.props.onBack} onRetry={this.retry} />
    ) : (
      this.props.children
    );
  }
}
