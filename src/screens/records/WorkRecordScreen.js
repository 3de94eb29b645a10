import { format } from 'date-fns';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { adapters } from '../../adapters/registry';
import {
  getRecordExportResource,
  getRecordResource,
  getRecordSummaryResource,
} from '../../api/workRecords';
import { CardList } from '../../components/layout/CardList';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { PeriodChips } from '../../components/records/PeriodChips';
import { ALL_TIME, getDateRange, getDefaultPeriod } from '../../components/records/periods';
import { RecordedRunRow } from '../../components/records/RecordedRunRow';
import { RecordSummaryCard } from '../../components/records/RecordSummaryCard';
import { followOrEditRule } from '../../components/reminders/following';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { useAction } from '../../hooks/useAction';
import { downloadTemporaryFile } from '../../offline/temporaryDownload';
import { combineResources } from '../../stores/combineResources';
import { getResourceKey } from '../../stores/resources';
import { useMembership } from '../../stores/session';
import { useResource } from '../../stores/useResource';

function groupByMonth(runs) {
  const sections = [];
  for (const run of runs) {
    const title = format(run.startedAt, 'MMMM yyyy');
    if (sections.at(-1)?.title !== title) sections.push({ key: title, title, items: [] });
    sections.at(-1).items.push(run);
  }
  return sections;
}

function FollowButton({ member, isFollowing }) {
  const [followMember] = useAction(() =>
    followOrEditRule({ type: 'member', id: member.id, title: member.displayName, isFollowing }),
  );
  return (
    <IconButton
      color={isFollowing ? 'accent' : 'text'}
      icon={isFollowing ? 'bell-check' : 'bell-outline'}
      label={isFollowing ? 'Following' : 'Follow'}
      onPress={followMember}
    />
  );
}

function ExportButton({ member, range }) {
  const [exportRecord, isExporting] = useAction(async () => {
    const path = getResourceKey(getRecordExportResource(member.id, range));
    const name = `Work record ${member.displayName}.csv`;
    await adapters.shareSheet.shareFile(
      await downloadTemporaryFile(path, { name, mimeType: 'text/csv' }),
    );
  });
  return (
    <IconButton
      disabled={isExporting}
      icon="export-variant"
      label="Export as CSV"
      onPress={exportRecord}
    />
  );
}

function NoRuns({ period, onShowAll }) {
  if (!period.firstDay) {
    return (
      <EmptyState
        icon="chart-bar"
        message="Each run of a template is kept here, with its notes and attachments."
        title="No runs yet"
      />
    );
  }
  return (
    <EmptyState
      action={{ label: 'Show all time', onPress: onShowAll }}
      icon="calendar-search"
      message="Choose other dates, or look at the whole record."
      title="No runs in this period"
    />
  );
}

export function WorkRecordScreen() {
  const { memberId } = useLocalSearchParams();
  const viewerId = useMembership().memberId;
  const [period, setPeriod] = useState(getDefaultPeriod);
  const [expandedRunId, setExpandedRunId] = useState(null);
  const range = getDateRange(period);
  const record = useResource(getRecordResource(memberId, range, viewerId));
  const summary = useResource(getRecordSummaryResource(memberId, range, viewerId));
  const resource = combineResources(record, summary);

  // The header keeps the last response while another period loads.
  const [lastRecord, setLastRecord] = useState(null);
  if (record.data && record.data !== lastRecord) setLastRecord(record.data);
  const isRefused = record.error?.status === 403;
  const { member, canFollow, isFollowing } = (!isRefused && lastRecord) || {};

  const header = (
    <DetailHeader subtitle={member?.displayName} title="Work record">
      {canFollow ? <FollowButton isFollowing={isFollowing} member={member} /> : null}
      {member ? <ExportButton member={member} range={range} /> : null}
    </DetailHeader>
  );
  return (
    <Screen header={header}>
      {isRefused ? null : <PeriodChips onChange={setPeriod} period={period} />}
      <ResourceView
        noAccessMessage="A work record is open only to its member, their superiors and the Owner."
        resource={resource}
        skeleton={<ListSkeleton hasSummary />}
      >
        {({ items }) => (
          <CardList
            empty={<NoRuns onShowAll={() => setPeriod(ALL_TIME)} period={period} />}
            header={
              items.length > 0 && summary.data && <RecordSummaryCard summary={summary.data} />
            }
            renderItem={(run) => (
              <RecordedRunRow
                isExpanded={run.id === expandedRunId}
                onToggle={() => setExpandedRunId(run.id === expandedRunId ? null : run.id)}
                run={run}
              />
            )}
            resource={resource}
            sections={groupByMonth(items)}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
