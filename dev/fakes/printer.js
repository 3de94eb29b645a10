/** A browser cannot print to a file, so the "PDF" holds the HTML that a phone would print. */
export const printer = {
  printToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
