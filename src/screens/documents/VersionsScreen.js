import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getDocumentResource } from '../../api/documents';
import { getVersionsResource } from '../../api/versions';
import { getExportAction } from '../../components/documents/exportVersion';
import { promptToRestore } from '../../components/documents/versionActions';
import { VersionRow } from '../../components/documents/VersionRow';
import { CardList } from '../../components/layout/CardList';
import { ButtonRow, Footer } from '../../components/layout/Footer';
import { DetailHeader } from '../../components/layout/Headers';
import { ResourceView } from '../../components/layout/ResourceView';
import { Screen } from '../../components/layout/Screen';
import { showActionSheet } from '../../components/overlays/ActionSheet';
import { Button } from '../../components/ui/Button';
import { Checkmark } from '../../components/ui/Checkmark';
import { playSelectionHaptic } from '../../components/ui/haptics';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { routes } from '../../navigation/routes';
import { useResource } from '../../stores/useResource';

function openVersion({ id, currentVersion }, number) {
  if (number === currentVersion) router.dismissTo(routes.document(id));
  else router.push(routes.document(id, { version: number }));
}

function showVersionMenu(document, version) {
  const { number } = version;
  const isOlder = number < document.currentVersion;
  const getCompareAction = (label, from, to) => ({
    label,
    icon: 'file-compare',
    onPress: () => router.push(routes.compare(document.id, { from, to })),
  });
  return showActionSheet({
    title: `Version ${number}`,
    subtitle: document.title,
    actions: [
      { label: 'Open', icon: 'eye-outline', onPress: () => openVersion(document, number) },
      number > 1 && getCompareAction('What this version changed', number - 1, number),
      isOlder && getCompareAction('Compare with the latest', number, document.currentVersion),
      getExportAction(document, version),
      isOlder &&
        document.allowedActions.includes('edit') && {
          label: 'Restore',
          icon: 'restore',
          onPress: () => promptToRestore(document, number),
        },
    ],
  });
}

function CompareFooter({ documentId, latestNumber, pickedNumbers, onChange }) {
  function startComparing() {
    if (latestNumber === 2) router.push(routes.compare(documentId, { from: 1, to: 2 }));
    else onChange([latestNumber]);
  }
  if (pickedNumbers === null) {
    return (
      <Footer>
        <Button icon="file-compare" label="Compare two versions" onPress={startComparing} />
      </Footer>
    );
  }
  const range = { from: Math.min(...pickedNumbers), to: Math.max(...pickedNumbers) };
  const isComplete = pickedNumbers.length === 2;
  const prompt = pickedNumbers.length === 1 ? 'Pick one more' : 'Pick two versions';
  return (
    <Footer>
      <ButtonRow>
        <Button label="Cancel" onPress={() => onChange(null)} variant="soft" />
        <Button
          disabled={!isComplete}
          label={isComplete ? `Compare v${range.from} → v${range.to}` : prompt}
          onPress={() => router.push(routes.compare(documentId, range))}
        />
      </ButtonRow>
    </Footer>
  );
}

export function VersionsScreen() {
  const { id } = useLocalSearchParams();
  const document = useResource(getDocumentResource(id)).data;
  const resource = useResource(getVersionsResource(id));
  // Null unless the member is picking versions to compare.
  const [pickedNumbers, setPickedNumbers] = useState(null);
  const latestNumber = resource.data?.items[0].number;

  function toggleVersion(number) {
    playSelectionHaptic();
    const others = pickedNumbers.filter((picked) => picked !== number);
    setPickedNumbers(others.length < pickedNumbers.length ? others : [...others, number].slice(-2));
  }

  function getRowProps(version) {
    const { number } = version;
    if (pickedNumbers !== null) {
      const isChecked = pickedNumbers.includes(number);
      return {
        role: 'checkbox',
        'aria-checked': isChecked,
        accessory: <Checkmark isChecked={isChecked} />,
        onPress: () => toggleVersion(number),
      };
    }
    if (!document) return null;
    const showMenu = () => showVersionMenu(document, version);
    return {
      onPress: () => openVersion(document, number),
      onLongPress: showMenu,
      trailing: (
        <IconButton
          color="textSecondary"
          icon="dots-vertical"
          label={`Actions for v${number}`}
          onPress={showMenu}
        />
      ),
    };
  }

  const footer = latestNumber > 1 && (
    <CompareFooter
      documentId={id}
      latestNumber={latestNumber}
      onChange={setPickedNumbers}
      pickedNumbers={pickedNumbers}
    />
  );
  const firstVersionHint = latestNumber === 1 && (
    <Notice icon="history">Every save adds a version here, to compare or restore.</Notice>
  );
  return (
    <Screen footer={footer} header={<DetailHeader subtitle={document?.title} title="Versions" />}>
      <ResourceView resource={resource}>
        {({ items }) => (
          <CardList
            header={firstVersionHint}
            renderItem={(version) => (
              <VersionRow
                isCurrent={version.number === latestNumber}
                version={version}
                {...getRowProps(version)}
              />
            )}
            resource={resource}
            sections={[{ key: 'versions', items }]}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
