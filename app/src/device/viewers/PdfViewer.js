import Pdf from 'react-native-pdf';
import { openLink } from '../links';

export const PdfViewer = ({ uri, label, onError, style }) => (
  <Pdf
    source={{ uri }}
    style={style}
    accessibilityLabel={label}
    trustAllCerts={false}
    onPressLink={openLink}
    onError={onError}
  />
);
