import { Button, FileButton, SimpleGrid, Textarea } from '@mantine/core';
import { pastedAsFile } from '@respite/core/roster/pasted';
import { IconFileSpreadsheet } from '@tabler/icons-react';
import { useRef, type DragEvent, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Empty } from '../../components/Empty';

export interface Source {
  kind: 'upload' | 'paste';
  file: File;
}

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  reading?: Source;
  onChoose: (source: Source) => void;
}

export function SourceCards({ pasted, onPaste, reading, onChoose }: Props): ReactNode {
  const forgetFile = useRef<() => void>(null);
  const upload = (file?: File | null): void => {
    if (file) onChoose({ kind: 'upload', file });
    // Otherwise choosing the same file again, once it is corrected, does nothing.
    forgetFile.current?.();
  };
  const drop = (event: DragEvent): void => {
    if (event.dataTransfer.files.length === 0) return;
    event.preventDefault();
    upload(event.dataTransfer.files[0]);
  };
  const paste = (): void =>
    onChoose({ kind: 'paste', file: new File([pastedAsFile(pasted)], 'what you pasted') });

  return (
    <SimpleGrid
      cols={{ base: 1, md: 2 }}
      spacing="sm"
      onDragOver={(event) => event.preventDefault()}
      onDrop={drop}
    >
      <Card title="Upload an export">
        <Empty
          icon={IconFileSpreadsheet}
          title="Drop a CSV or Excel file here"
          text="Just as your HR system saves it, up to 10 MB and 50,000 people."
        >
          <FileButton accept=".csv,.tsv,.txt,.xlsx" onChange={upload} resetRef={forgetFile}>
            {(props) => (
              <Button {...props} loading={reading?.kind === 'upload'}>
                Choose a file
              </Button>
            )}
          </FileButton>
        </Empty>
      </Card>
      <Card title="Or paste addresses">
        <Textarea
          label="Addresses"
          description="One on each line, with a team after a comma if you like."
          placeholder={'ana@company.com, Design\nben@company.com'}
          rows={6}
          spellCheck={false}
          autoCapitalize="none"
          value={pasted}
          onChange={(event) => onPaste(event.target.value)}
        />
        <Button
          variant="light"
          disabled={!pasted.trim()}
          loading={reading?.kind === 'paste'}
          onClick={paste}
        >
          Check addresses
        </Button>
      </Card>
    </SimpleGrid>
  );
}
