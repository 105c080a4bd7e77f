import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, EmptyState, Loading, showToast } from '../../controls';
import { openInOtherApp } from '../../device/viewers/otherApps';
import { PdfViewer } from '../../device/viewers/PdfViewer';
import { WebDocument } from '../../device/viewers/WebDocument';
import { loadDocumentUri, selectDownload } from '../../store/media';
import { selectIsOnline } from '../../store/syncStatus';

export const DocumentBody = ({ document: { id, title, mime, updatedAt } }) => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useSelector(selectIsOnline);
  const copiedAt = useSelector(state => selectDownload(state, id)?.updatedAt);
  const [attempt, setAttempt] = useState(0);
  const [{ uri, failure }, setLoaded] = useState({});
  const [canShow, setCanShow] = useState(true);
  const Viewer = mime === 'application/pdf' ? PdfViewer : WebDocument;
  const hasSignalToRetry = Boolean(failure) && isOnline;

  const tryAgain = () => {
    setLoaded({});
    setAttempt(attempt + 1);
  };
  const openElsewhere = () =>
    openInOtherApp({ uri, mime, name: title }).catch(() =>
      showToast(t('noApp'), { tone: 'danger' }),
    );

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadDocumentUri(id)).then(
      found => isCurrent && setLoaded({ uri: found }),
      error =>
        isCurrent &&
        setLoaded({
          failure: error.status === 404 ? 'noFile' : 'notDownloaded',
        }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, id, attempt, copiedAt, hasSignalToRetry]);

  if (failure) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t(`${failure}.title`)}
        message={t(`${failure}.message`)}
        action={{ title: t('tryAgain'), onPress: tryAgain }}
      />
    );
  }
  if (!uri) return <Loading label={t('downloading')} />;
  if (!canShow) {
    return (
      <EmptyState
        icon="file-export-outline"
        title={t('cannotShow')}
        action={{ title: t('openElsewhere'), onPress: openElsewhere }}
      />
    );
  }
  return (
    <View style={[styles.viewer, { paddingBottom: bottom }]}>
      {copiedAt !== updatedAt && (
        <Banner tone="warning" message={t('olderCopy')} />
      )}
      <Viewer
        uri={uri}
        mime={mime}
        label={title}
        onError={() => setCanShow(false)}
        style={styles.viewer}
      />
    </View>
  );
};

const styles = StyleSheet.create({ viewer: { flex: 1 } });
