import { create } from 'zustand';

export const useSnackbar = create(() => ({ snackbar: null }));

/** @param {{ label: string, onPress: () => void }} [action] */
export function showSnackbar(message, action) {
  useSnackbar.setState({ snackbar: { message, action } });
}

export function hideSnackbar() {
  useSnackbar.setState({ snackbar: null });
}
