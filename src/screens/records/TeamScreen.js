import { router } from 'expo-router';

import { getTeamResource } from '../../api/workRecords';
import { CardList } from '../../components/layout/CardList';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { RunProgress } from '../../components/runs/RunProgress';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../formatting/dates';
import { formatCount, joinDetails } from '../../formatting/text';
import { routes } from '../../navigation/routes';
import { useMembership } from '../../stores/session';
import { useResource } from '../../stores/useResource';
import { createStyles, spacing } from '../../theme';

const openRecord = (report) => router.push(routes.workRecord(report.id));

function WorkingReportRow({ report }) {
  const styles = useStyles();
  const run = report.currentRun;
  const otherRunCount = report.openRunCount - 1;
  return (
    <ListRow
      isTopAligned
      leading={<Avatar person={report} />}
      onPress={() => router.push(routes.run(run.id))}
      subtitle={run.name}
      title={report.displayName}
      trailing={
        <Button
          aria-label={`Work record of ${report.displayName}`}
          label="Record"
          onPress={() => openRecord(report)}
          variant="text"
        />
      }
    >
      <RunProgress run={run} />
      <Text color="textSecondary" style={styles.activity} variant="metadata">
        {joinDetails(
          formatMoment(run.updatedAt),
          otherRunCount > 0 && formatCount(otherRunCount, 'more run'),
        )}
      </Text>
    </ListRow>
  );
}

function ReportRow({ report }) {
  const { memberId } = useMembership();
  if (report.currentRun) return <WorkingReportRow report={report} />;
  const { superior, status } = report;
  const superiorName = superior?.id === memberId ? 'you' : superior?.displayName;
  return (
    <ListRow
      hasChevron
      leading={<Avatar person={report} />}
      onPress={() => openRecord(report)}
      subtitle={status === 'active' && superiorName && `Reports to ${superiorName}`}
      title={report.displayName}
    />
  );
}

function groupReports(reports) {
  const current = reports.filter((report) => report.status === 'active');
  const former = reports.filter((report) => report.status !== 'active');
  return [
    { key: 'working', title: 'In progress', items: current.filter((item) => item.currentRun) },
    { key: 'idle', title: 'No run in progress', items: current.filter((item) => !item.currentRun) },
    { key: 'former', title: 'Former members', items: former },
  ];
}

export function TeamScreen() {
  const team = useResource(getTeamResource());
  return (
    <Screen header={<DetailHeader subtitle="Your reports and their runs" title="My team" />}>
      <ResourceView resource={team}>
        {({ items }) => (
          <CardList
            empty={
              <EmptyState
                action={{ label: 'View the company', onPress: () => router.push(routes.company()) }}
                icon="account-group-outline"
                message="When you are someone’s superior, their runs show here."
                title="Nobody reports to you yet"
              />
            }
            renderItem={(report) => <ReportRow report={report} />}
            resource={team}
            sections={groupReports(items)}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ activity: { marginTop: spacing.tight } }));
