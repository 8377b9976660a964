import { useEffect, useState } from 'react';
import { WebView } from 'react-native-webview';
import { lendFile } from '../files/lentFiles';

/** iOS's WebView shows a PDF by itself, from a file that lasts as long as this view. */
export function PdfPages({ file, onShown, onFailed }) {
  const [uri, setUri] = useState(null);

  useEffect(() => {
    const lent = lendFile(file);
    lent.then((copy) => setUri(copy.uri), onFailed);
    return () => {
      lent.then((copy) => copy.erase(), onFailed);
    };
  }, [file, onFailed]);

  if (!uri) return null;
  return (
    <WebView
      accessibilityLabel={file.name}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      incognito
      onLoad={onShown}
      onError={onFailed}
      onContentProcessDidTerminate={onFailed}
    />
  );
}
