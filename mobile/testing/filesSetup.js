import { resetFileSystem } from './doubles/fileSystem';
import { shared } from './doubles/sharing';

jest.mock('expo-file-system', () => require('./doubles/fileSystem').fileSystem);
jest.mock('expo-sharing', () => require('./doubles/sharing').sharing);
// A test reads what the WebView was given, and fires its events.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Metro makes these assets. Here each stands for the path of its file.
jest.mock('pdfjs-dist/legacy/build/pdf.worker.min.mjs', () =>
  require.resolve('pdfjs-dist/legacy/build/pdf.worker.min.mjs'),
);
jest.mock('pdfjs-dist/legacy/build/pdf.min.mjs', () =>
  require.resolve('pdfjs-dist/legacy/build/pdf.min.mjs'),
);
jest.mock('../src/shared/pdf/drawPdf.page.mjs', () =>
  require.resolve('../src/shared/pdf/drawPdf.page.mjs'),
);

beforeEach(() => {
  resetFileSystem();
  shared.length = 0;
});
