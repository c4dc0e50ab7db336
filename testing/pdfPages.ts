export const pdfjs = () => import('pdfjs-dist/legacy/build/pdf.mjs');

export const openPdf = async (bytes) =>
  (await pdfjs()).getDocument({ data: new Uint8Array(bytes) }).promise;

/** The text of each page, as another program reads it. */
export async function pdfPages(bytes) {
  const pdf = await openPdf(bytes);
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  return pages;
}
