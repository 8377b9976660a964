import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useMemo, useState } from 'react';
import { WebView } from 'react-native-webview';
import { useTheme } from '../theme';
import { rendererPage } from './rendererPage';
import { RENDERER_SCRIPTS } from './rendererScripts';

async function readScripts() {
  const assets = await Asset.loadAsync(RENDERER_SCRIPTS);
  return Promise.all(assets.map((asset) => new File(asset.localUri).text()));
}

/** Android's WebView cannot show a PDF, so it is given a page that holds both pdf.js and the file. */
export function PdfPages({ file, onShown, onFailed }) {
  const background = useTheme().colors.border;
  const [scripts, setScripts] = useState(null);

  useEffect(() => {
    readScripts().then(setScripts, onFailed);
  }, [onFailed]);

  const source = useMemo(
    () =>
      scripts && { html: rendererPage({ scripts, base64: fromByteArray(file.bytes), background }) },
    [scripts, file, background],
  );

  if (!source) return null;
  return (
    <WebView
      accessibilityLabel={file.name}
      source={source}
      originWhitelist={['*']}
      cacheEnabled={false}
      onMessage={({ nativeEvent }) => (nativeEvent.data === 'shown' ? onShown() : onFailed())}
      onError={onFailed}
      onRenderProcessGone={onFailed}
    />
  );
}
