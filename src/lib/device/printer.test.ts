import * as MailComposer from 'expo-mail-composer';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { printer } from './printer';

jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({
  printToFileAsync: async () => ({ uri: 'file:///print/1.pdf' }),
  printAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts: string[]) => ({ uri: parts.join('/'), move: jest.fn() })),
}));

const DOCUMENT = { title: 'Order 0001184 - Smith & Sons/West', html: '<p></p>' };
const PDF_URI = 'file:///cache/Order_0001184_-_Smith_Sons_West.pdf';

test('shares a PDF named after the document', async () => {
  await printer.shareDocument(DOCUMENT);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    PDF_URI,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('attaches the PDF to an e-mail', async () => {
  await printer.emailDocument(DOCUMENT, 'orders@bayview.example');

  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    recipients: ['orders@bayview.example'],
    subject: DOCUMENT.title,
    attachments: [PDF_URI],
  });
});

test('reports a device without a mail account', async () => {
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValueOnce(false);

  expect(await printer.emailDocument(DOCUMENT, '')).toBe(false);
});

test("closing iOS's print dialog is no error", async () => {
  jest
    .mocked(Print.printAsync)
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printer.printDocument(DOCUMENT)).resolves.toBeUndefined();
});
