import { switchCompany } from '../stores/session';
import { showSnackbar } from '../stores/snackbar';
import { usePendingLink } from './pendingLink';

/** Switches to another of the user's companies, at Home or with `href` above it. */
export async function openCompany({ companyId, companyName }, href = null) {
  usePendingLink.setState({ hrefAfterSwitch: href });
  await switchCompany(companyId);
  showSnackbar(`You’re now in ${companyName}`);
}
