import { describePosition } from '../../components/members/MemberCard';
import { Avatar } from '../../components/ui/Avatar';
import { RowCard } from '../../components/ui/Card';
import { Checkmark } from '../../components/ui/Checkmark';
import { LinkRow } from '../../components/ui/LinkRow';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useAction } from '../../hooks/useAction';
import { openCompany } from '../../navigation/openCompany';
import { routes } from '../../navigation/routes';

function CompanyRow({ membership, isCurrent }) {
  const { companyId, companyName, unreadCount } = membership;
  const [selectCompany] = useAction(() => isCurrent || openCompany(membership));
  const unreadLabel = `${unreadCount > 99 ? '99+' : unreadCount} unread`;
  return (
    <ListRow
      accessory={<Checkmark isChecked={isCurrent} />}
      aria-checked={isCurrent}
      badge={unreadCount > 0 ? <Pill label={unreadLabel} tone="accent" /> : null}
      leading={<Avatar person={{ id: companyId, displayName: companyName }} />}
      onPress={selectCompany}
      role="radio"
      subtitle={describePosition(membership).label}
      title={companyName}
    />
  );
}

export function CompanySwitcher({ memberships, currentId }) {
  return (
    <>
      <SectionHeader title="Your companies" />
      <RowCard>
        {memberships.map((membership) => (
          <CompanyRow
            isCurrent={membership.companyId === currentId}
            key={membership.companyId}
            membership={membership}
          />
        ))}
        <LinkRow href={routes.welcome()} icon="plus" title="Create another company" />
      </RowCard>
    </>
  );
}
