import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { readBlob } from './fileContents';
import { useLoaded } from './useLoaded';
import { FILL_PARENT } from '../webStyles';

// A browser's PDF viewer refuses a sandboxed frame. Forcing the type is what
// stops a web page that was uploaded as a PDF from running on our origin.
const loadAsPdf = async uri => {
  if (!navigator.pdfViewerEnabled) {
    throw new Error('This browser cannot show a PDF inside a page.');
  }
  return URL.createObjectURL(await readBlob(uri, 'application/pdf'));
};

export const PdfViewer = ({ uri, label, onError, style }) => {
  const load = useCallback(() => loadAsPdf(uri), [uri]);
  const pdfUrl = useLoaded(load, onError);

  useEffect(() => () => URL.revokeObjectURL(pdfUrl), [pdfUrl]);

  return (
    <View style={style}>
      {pdfUrl && (
        <iframe
          src={`${pdfUrl}#toolbar=0&view=FitH`}
          title={label}
          style={FILL_PARENT}
        />
      )}
    </View>
  );
};
