import { format } from 'date-fns';

import { adapters } from '../../adapters/registry';
import { getVersionResource } from '../../api/versions';
import { buildPrintHtml } from '../../editor/printHtml';
import { joinDetails } from '../../formatting/text';
import { findOriginalFile } from '../../offline/fileCache';
import { prefetchResource } from '../../offline/prefetch';
import { downloadTemporaryFile, prepareTemporaryPath } from '../../offline/temporaryDownload';
import { useResources } from '../../stores/resources';

async function copyForSharing(sourceUri, { name, mimeType }) {
  const { uri } = await adapters.fileSystem.copyFile(sourceUri, await prepareTemporaryPath(name));
  return { uri, name, mimeType };
}

async function downloadFile(file) {
  const description = { name: file.name, mimeType: file.mime };
  const savedCopy = await findOriginalFile(file);
  if (savedCopy) return copyForSharing(savedCopy.uri, description);
  return downloadTemporaryFile(`/files/${file.ref}`, description);
}

/** A row of the version list has no content. A version never changes, so any saved copy serves. */
async function loadContentHtml(document, version) {
  if ('contentHtml' in version) return version.contentHtml;
  if (version.number === document.currentVersion) return document.contentHtml;
  const resource = getVersionResource(document.id, version.number);
  return (await prefetchResource(useResources.getState().scope, resource, Infinity)).contentHtml;
}

async function printVersion(document, version) {
  const contentHtml = await loadContentHtml(document, version);
  const subtitle = joinDetails(
    `Version ${version.number}`,
    version.author.displayName,
    format(version.createdAt, 'd MMMM yyyy'),
  );
  const html = buildPrintHtml({ title: document.title, subtitle, contentHtml });
  const pdfUri = await adapters.printer.printToPdf(html);
  const name = `${document.title} v${version.number}.pdf`;
  const { uri } = await adapters.fileSystem.moveFile(pdfUri, await prepareTemporaryPath(name));
  return { uri, name, mimeType: 'application/pdf' };
}

/** Hands the version's file, or its rich text as a PDF, to the system share sheet. */
export async function exportVersion(document, version) {
  const { file } = version;
  await adapters.shareSheet.shareFile(
    await (file ? downloadFile(file) : printVersion(document, version)),
  );
}

export function getExportAction(document, version) {
  return {
    label: version.file ? 'Download or open in another app' : 'Export as PDF',
    icon: version.file ? 'download-outline' : 'file-pdf-box',
    onPress: () => exportVersion(document, version),
  };
}
