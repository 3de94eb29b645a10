import { VersionRow } from '../documents/VersionRow';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { FileBadge } from '../ui/Tiles';

/** The metadata of two versions of a file. */
export function FileComparison({ diff, onCompareText }) {
  return (
    <>
      <RowCard>
        {[diff.fromVersion, diff.toVersion].map((version) => (
          <VersionRow
            key={version.number}
            leading={
              <FileBadge
                documentType={version.documentType}
                fileExtension={version.fileExtension}
              />
            }
            version={version}
          />
        ))}
      </RowCard>
      <Notice icon="eye-off-outline" tone="neutral">
        Visual diff unavailable
      </Notice>
      {diff.canCompareText ? (
        <Button icon="text-search" label="Compare text" onPress={onCompareText} variant="soft" />
      ) : null}
    </>
  );
}
