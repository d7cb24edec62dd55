import { File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import type { PrintableDocument, Printer } from './services';

/** In points. iOS ignores the page's own `@page` margin, and Android ignores this one. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

async function writePdf({ html, title }: PrintableDocument): Promise<string> {
  const { uri } = await Print.printToFileAsync({ html, margins: MARGINS });
  const namedFile = new File(Paths.cache, `${title.replace(/[^\p{L}\d-]+/gu, '_')}.pdf`);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async printDocument(document) {
    try {
      await Print.printAsync({ uri: await writePdf(document) });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async shareDocument(document) {
    const options = {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: document.title,
    };
    await Sharing.shareAsync(await writePdf(document), options);
  },

  async emailDocument(document, recipient) {
    if (!(await MailComposer.isAvailableAsync())) return false;
    await MailComposer.composeAsync({
      recipients: recipient ? [recipient] : [],
      subject: document.title,
      attachments: [await writePdf(document)],
    });
    return true;
  },
};
