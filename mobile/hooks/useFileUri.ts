import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from './useSession';

/** The address of a stored file: undefined while it is looked up, and null when the file is missing. */
export function useFileUri(path: string): string | null | undefined {
  const { files } = useWorkspace().device;
  const { data, isError } = useQuery({
    queryKey: ['file', path],
    queryFn: () => files.uri(path),
    networkMode: 'always',
    staleTime: 0,
  });
  return isError ? null : data;
}
