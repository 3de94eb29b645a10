import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createLink } from '../../api/links';
import { DocumentPicker } from '../../components/documents/DocumentPicker';
import { DetailHeader } from '../../components/layout/Headers';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/ui/Notice';
import { useAction } from '../../hooks/useAction';
import { routes } from '../../navigation/routes';
import { createStyles, spacing } from '../../theme';

/** "Link document" in a folder's menu: one document of the folder, then any other. */
export function LinkDocumentsScreen() {
  const styles = useStyles();
  const { folderId } = useLocalSearchParams();
  const [first, setFirst] = useState(null);
  const [linkDocuments] = useAction(async (second) => {
    await createLink(first.id, second.id);
    router.replace(routes.links(first.id));
  });

  const header = <DetailHeader subtitle={`Step ${first ? 2 : 1} of 2`} title="Link document" />;
  return (
    <Screen header={header}>
      <Notice
        action={first && { label: 'Change', onPress: () => setFirst(null) }}
        icon="link-variant"
        style={styles.notice}
      >
        {first
          ? `Choose the document to link to “${first.title}”.`
          : 'Choose a document in this folder.'}
      </Notice>
      {first ? (
        <DocumentPicker
          isEligible={({ id }) => id !== first.id}
          key="second"
          onPick={linkDocuments}
        />
      ) : (
        <DocumentPicker
          folderId={folderId}
          isEligible={({ allowedActions }) => allowedActions.includes('link')}
          key="first"
          onPick={setFirst}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  notice: { marginBottom: spacing.gap, marginHorizontal: spacing.gutter },
}));
