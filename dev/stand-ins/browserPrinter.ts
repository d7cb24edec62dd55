import type { Printer } from '@/lib/device/services';

async function openInNewTab({ html }: { html: string }): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** Shows the page that a phone turns into the PDF. */
export const browserPrinter: Printer = {
  printDocument: openInNewTab,
  shareDocument: openInNewTab,
  emailDocument: async (document) => {
    await openInNewTab(document);
    return true;
  },
};
