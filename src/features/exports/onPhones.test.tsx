import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { newId } from '@test/builders';
import { FORMAT_1, formatOneProject } from '@test/formatOne';
import { openMemoryDatabase } from '@test/memoryDatabase';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { readProjectFile } from '@/core/projectFile/read';
import { files } from '@/devices/files';
import { printer } from '@/devices/printer';
import { useProjectFiles } from '@/features/files/useProjectFiles';
import { DevicesContext, StoreContext } from '@/features/shell/services';
import { Store } from '@/storage/store';
import { LayerHost } from '@/ui/layer/Layer';
import { ToastOutlet, ToastProvider } from '@/ui/Toast';

import { ExportDialog } from './ExportDialog';

// The phone's own adapters, over Expo's stand-in file system. Only their calls to the system can be checked here.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useNavigation: jest.fn(),
  useIsFocused: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const project = formatOneProject();
const press = async (text) => fireEvent.press(await screen.findByText(text));

let database, store;
beforeEach(async () => {
  database = await openMemoryDatabase();
  store = await Store.open(database);
  await store.addProjects([project]);
});

const wrapper = ({ children }) => (
  <DevicesContext value={{ files, printer, newId }}>
    <StoreContext value={store}>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
        <ToastProvider>
          <ToastOutlet />
          <LayerHost>{children}</LayerHost>
        </ToastProvider>
      </QueryClientProvider>
    </StoreContext>
  </DevicesContext>
);

async function run(action) {
  const { result } = renderHook(useProjectFiles, { wrapper });
  await act(result.current[action]);
}

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return { name, uri: file.uri };
}

async function shared() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.lastCall;
  shareAsync.mockClear();
  return { ...options, name: decodeURIComponent(uri.split('/').at(-1)), text: await new File(uri).text() };
}

test('the PDF is printed with margins, and shared under a name of its own, again after a failure', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => cached('3f2a.pdf', html));
  shareAsync.mockRejectedValueOnce(new Error('Another share is open.'));
  const onClose = jest.fn();
  render(<ExportDialog request={{ project, unit: 'INCHES' }} onClose={onClose} />, { wrapper });
  await press('PDF');
  await screen.findByText('Not exported. Another share is open.');
  shareAsync.mockClear();

  await press('PDF');
  const pdf = await shared();
  expect(pdf).toMatchObject({ name: 'Café Müller - cut sheet.pdf', mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(pdf.text).toContain('Pool main');
  expect(onClose).toHaveBeenCalledTimes(1);
  const [{ margins, textZoom }] = printToFileAsync.mock.lastCall;
  expect([margins?.left, textZoom, pdf.text.includes('@page')]).toEqual(
    Platform.OS === 'ios' ? [36, undefined, false] : [undefined, 100, true],
  );
});

test('a picked file opens beside the project that it was saved from', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [cached('job.json', FORMAT_1)] });
  await run('openFile');
  await screen.findByText('Opened “Café Müller 2”.');
  expect(await database.getAllAsync('SELECT name FROM projects', [])).toHaveLength(2);
});

test('a file over the limit is refused unread', async () => {
  const readText = jest.fn();
  jest.spyOn(files, 'pick').mockResolvedValueOnce({ sizeBytes: 51e6, readText });
  await run('openFile');
  await screen.findByText(/The file was not opened. It is larger than 50 MB/);
  expect(readText).not.toHaveBeenCalled();
});

test('a damaged project does not keep the others from being backed up', async () => {
  await database.runAsync(
    "INSERT INTO projects (id, name, createdAt, updatedAt, currency) VALUES ('x', 'Torn', '', '', '')",
    [],
  );
  await run('backUpAll');
  const backup = await shared();
  expect(backup.name).toMatch(/^Plumbing Route Planner - backup \d{4}-\d\d-\d\d\.json$/);
  expect(readProjectFile(backup.text).projects).toEqual([project]);
  await screen.findByText('The backup leaves out “Torn”, which could not be read.');
});
