import { router } from 'expo-router';

import { RUN_STATUSES } from '../../formatting/runs';
import { routes } from '../../navigation/routes';
import { ListRow } from '../ui/ListRow';
import { IconTile } from '../ui/Tiles';
import { RunProgress } from './RunProgress';

export function OpenRunRow({ run }) {
  return (
    <ListRow
      hasChevron
      leading={<IconTile icon={RUN_STATUSES.in_progress.icon} />}
      onPress={() => router.push(routes.run(run.id))}
      subtitle={`Next: ${run.steps[run.completedStepCount].title}`}
      title={run.name}
    >
      <RunProgress run={run} />
    </ListRow>
  );
}
