import { Button, FileButton, Group, Progress, Stack, Text } from '@mantine/core';
import type { CallInput, CallResult } from '@respite/core/api/client';
import type { Endpoint } from '@respite/core/api/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { api } from '../../api/client';
import { Problem } from '../../components/Problem';

interface Props<E extends Endpoint> {
  target: E & { uploadLimit: number };
  accept: string;
  label: string;
  onDone: (result: CallResult<E>) => void;
  children?: ReactNode;
}

const sizeOf = (bytes: number): string =>
  bytes >= 2 ** 30 ? `${bytes / 2 ** 30} GB` : `${bytes / 2 ** 20} MB`;

export function UploadButton<E extends Endpoint>({
  target,
  accept,
  label,
  onDone,
  children,
}: Props<E>): ReactNode {
  const [sent, setSent] = useState(0);
  const forgetFile = useRef<() => void>(null);
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);

  const upload = useMutation({
    mutationKey: ['upload'],
    async mutationFn(file: File) {
      if (file.size > target.uploadLimit)
        throw new Error(`${file.name} is over ${sizeOf(target.uploadLimit)}.`);
      setSent(0);
      stopper.current = new AbortController();
      const input = { file, onProgress: setSent, signal: stopper.current.signal };
      return api.call<E>(target, ...([input] as unknown as [CallInput<E>]));
    },
    onSuccess: onDone,
  });
  const choose = (file: File | null): void => {
    if (file) upload.mutate(file);
    forgetFile.current?.();
  };
  const cancel = (): void => {
    upload.reset();
    stopper.current?.abort();
  };

  return (
    <Stack gap="xs" flex={1}>
      <Group gap="xs">
        <FileButton accept={accept} onChange={choose} resetRef={forgetFile}>
          {({ onClick }) => (
            <Button variant="light" onClick={upload.isPending ? cancel : onClick}>
              {upload.isPending ? 'Cancel upload' : label}
            </Button>
          )}
        </FileButton>
        {children}
      </Group>
      {upload.isPending && (
        <>
          <Progress value={Math.floor(sent * 100)} aria-label="Upload" />
          <Text size="sm" c="dimmed">
            {sent < 1 ? `Uploading… ${Math.floor(sent * 100)}%` : 'Checking the file…'}
          </Text>
        </>
      )}
      <Problem error={upload.error} />
    </Stack>
  );
}
