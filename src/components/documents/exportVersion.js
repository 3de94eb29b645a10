import { format } from 'date-fns';

import { adapters } from '../../adapters/registry';
import { getAuthorizedSource } from '../../api/client';
import { ApiError } from '../../api/errors';
import { fetchVersion } from '../../api/versions';
import { buildPrintHtml } from '../../editor/printHtml';
import { joinDetails } from '../../formatting/text';
import { useSession } from '../../stores/session';
import { hideSnackbar, showSnackbar } from '../../stores/snackbar';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

/** Cuts a long name in the middle, which keeps its extension. */
function toSafeFileName(name) {
  const characters = [...name.replace(/[\\/:*?"<>|%#\p{Cc}]|^\./gu, '_')];
  characters.splice(MAX_FILE_NAME_LENGTH - 12, characters.length - MAX_FILE_NAME_LENGTH);
  return characters.join('');
}

/** Only the latest export is kept, in the member's directory, which sign-out erases. */
async function prepareExportPath(name) {
  const directory = `${useSession.getState().membership.memberId}/export`;
  await adapters.fileSystem.deleteDirectory(directory);
  return `${directory}/${toSafeFileName(name)}`;
}

async function downloadFile(file) {
  const { uri, headers } = getAuthorizedSource(`/files/${file.ref}`);
  const controller = new AbortController();
  showSnackbar(`Downloading ${file.name}`, { label: 'Cancel', onPress: () => controller.abort() });
  try {
    const path = await prepareExportPath(file.name);
    return await adapters.fileSystem.downloadFile(uri, path, {
      headers,
      signal: controller.signal,
    });
  } catch {
    if (controller.signal.aborted) throw new ApiError('cancelled', 'Cancelled');
    throw new ApiError('download_failed', "Couldn't download the file. Check your connection.");
  } finally {
    hideSnackbar();
  }
}

async function printVersion(document, version, name) {
  const { contentHtml } =
    'contentHtml' in version ? version : await fetchVersion(document.id, version.number);
  const subtitle = joinDetails(
    `Version ${version.number}`,
    version.author.displayName,
    format(version.createdAt, 'd MMMM yyyy'),
  );
  const html = buildPrintHtml({ title: document.title, subtitle, contentHtml });
  const pdfUri = await adapters.printer.printToPdf(html);
  return adapters.fileSystem.copyFile(pdfUri, await prepareExportPath(name));
}

/** Hands the version's file, or its rich text as a PDF, to the system share sheet. */
export async function exportVersion(document, version) {
  const { file } = version;
  const name = file?.name ?? `${document.title} v${version.number}.pdf`;
  const { uri } = file ? await downloadFile(file) : await printVersion(document, version, name);
  await adapters.shareSheet.shareFile({ uri, name, mimeType: file?.mime ?? 'application/pdf' });
}

export function getExportAction(document, version) {
  return {
    label: version.file ? 'Download or open in another app' : 'Export as PDF',
    icon: version.file ? 'download-outline' : 'file-pdf-box',
    onPress: () => exportVersion(document, version),
  };
}
