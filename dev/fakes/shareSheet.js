import { showSnackbar } from '../../src/stores/snackbar';

export const shareSheet = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  async shareText(message) {
    showSnackbar(`Share sheet: ${message}`);
  },
};
