import { printAsync, printToFileAsync } from 'expo-print';
import { transferModel } from './model-viewer';
import type { ViewerCommand } from './model-viewer.types';
import { printHtml } from './print-html';

const mockModel = Buffer.alloc(2_000_000, 'glTF model');

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///labels.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ base64: async () => mockModel.toString('base64') })),
}));
jest.mock('../offline/local-files', () => ({
  downloadFile: async () => ({ uri: 'file:///model.glb' }),
  deleteTemporaryFile: jest.fn(),
}));
jest.mock('../../../assets/embedded/model-viewer.html', () => 1, { virtual: true });

describe('printHtml', () => {
  const A4_JOB = { html: '<p>Label</p>', page: { width: 210, height: 297 } };

  test('prints a PDF of the page size in points', async () => {
    await printHtml(A4_JOB);
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///labels.pdf' });
  });

  test('resolves when the user closes the dialog', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(printHtml(A4_JOB)).resolves.toBeUndefined();
  });

  test('rejects when the job fails', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
    await expect(printHtml(A4_JOB)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});

test('transferModel sends chunks that decode separately to the model', async () => {
  const commands: ViewerCommand[] = [];
  await transferModel('file:///stored.glb', (command) => commands.push(command));
  const chunks = commands.flatMap((command) =>
    command.type === 'appendChunk' ? [Buffer.from(command.base64, 'base64')] : [],
  );
  expect(commands.map(({ type }) => type)).toEqual([
    'appendChunk',
    'appendChunk',
    'appendChunk',
    'loadChunks',
  ]);
  expect(Buffer.concat(chunks).equals(mockModel)).toBe(true);
});
