import { getDirectoryResource, renameCompany } from '../../api/companies';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { promptForText } from '../../components/overlays/TextPromptSheet';
import { IconButton } from '../../components/ui/IconButton';
import { formatCount, joinDetails } from '../../formatting/text';
import { requireOnline } from '../../hooks/useAction';
import { useMembership } from '../../stores/session';
import { refreshAccountQuietly } from '../../stores/startApp';
import { useResource } from '../../stores/useResource';
import { Directory, openStaffInvite } from './Directory';

function promptForCompanyName(companyName) {
  if (!requireOnline()) return;
  promptForText({
    title: 'Rename company',
    label: 'Company name',
    hint: 'Staff, partners and the people you send links to see this name.',
    autoCapitalize: 'words',
    initialValue: companyName,
    maxLength: 80,
    submitLabel: 'Save',
    async onSubmit(name) {
      await renameCompany(name);
      await refreshAccountQuietly();
    },
  });
}

function describeHeadcount(members) {
  const activeMembers = members.filter(({ status }) => status === 'active');
  const partnerCount = activeMembers.filter(({ kind }) => kind === 'partner').length;
  return joinDetails(
    formatCount(activeMembers.length - partnerCount, 'on staff', 'on staff'),
    partnerCount > 0 && formatCount(partnerCount, 'partner'),
  );
}

export function CompanyScreen() {
  const { companyName, isAdmin } = useMembership();
  const resource = useResource(getDirectoryResource());
  const header = (
    <DetailHeader
      subtitle={resource.data && describeHeadcount(resource.data.members)}
      title={companyName}
    >
      {isAdmin ? (
        <>
          <IconButton
            icon="pencil-outline"
            label="Rename company"
            onPress={() => promptForCompanyName(companyName)}
          />
          <IconButton icon="plus" isFilled label="Invite staff" onPress={openStaffInvite} />
        </>
      ) : null}
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      <ResourceView resource={resource}>
        {({ members }) => <Directory members={members} resource={resource} />}
      </ResourceView>
    </Screen>
  );
}
