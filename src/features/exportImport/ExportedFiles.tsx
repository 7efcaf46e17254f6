import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { RowText } from '@/components/RowText';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Wrap } from '@/components/Wrap';
import { useApp } from '@/hooks/useApp';
import type { FileRemark } from '@/services/archive/exportArchive';
import type { SavedFile } from '@/services/archive/exportFiles';

export function ExportedFiles({
  folderName,
  files,
  remarks,
}: {
  folderName: string;
  files: SavedFile[];
  remarks: FileRemark[];
}): ReactElement {
  const { notices } = useApp();

  function share(file: SavedFile): Promise<boolean> {
    return notices.attempt(file.share, 'That file could not be shared from here.');
  }

  return (
    <Section title="Exported">
      <Card>
        <Text color="mutedText">Saved in the folder “{folderName}”.</Text>
        {files.map((file) => (
          <Wrap key={file.name}>
            <RowText
              label={file.name}
              detail={remarks
                .filter(({ name }) => name === file.name)
                .map(({ text }) => text)
                .join(' ')}
            />
            <Chip label="Share" spokenLabel={`Share ${file.name}`} onPress={() => share(file)} />
          </Wrap>
        ))}
      </Card>
    </Section>
  );
}
