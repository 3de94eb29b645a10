import { create } from 'zustand';

/** `footerHeight` is that of the focused screen's footer, which the snackbar stays above. */
export const useSnackbar = create(() => ({ snackbar: null, footerHeight: 0 }));

/** @param {{ label: string, onPress: () => void }} [action] */
export function showSnackbar(message, action) {
  useSnackbar.setState({ snackbar: { message, action } });
}

export function hideSnackbar() {
  useSnackbar.setState({ snackbar: null });
}
