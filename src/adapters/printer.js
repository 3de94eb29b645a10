import { printToFileAsync } from 'expo-print';

export const printer = {
  /** @returns {Promise<string>} The URI of a temporary PDF file. */
  printToPdf: async (html) => (await printToFileAsync({ html })).uri,
};
