import { printToFileAsync } from 'expo-print';

// iOS takes the margins from this option, and Android from the page's 18 mm `@page` rule.
const MARGIN_POINTS = 51;
const margins = {
  top: MARGIN_POINTS,
  right: MARGIN_POINTS,
  bottom: MARGIN_POINTS,
  left: MARGIN_POINTS,
};

export const printer = {
  /** @returns {Promise<string>} The URI of a temporary PDF file. */
  printToPdf: async (html) => (await printToFileAsync({ html, margins })).uri,
};
