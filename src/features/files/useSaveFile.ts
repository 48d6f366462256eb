import type { FileName } from '@/devices/files.types';
import { useDevices } from '@/features/shell/services';
import { useToast } from '@/ui/Toast';

/** Hands a file to the user, and says where it went if that is known. */
export function useSaveFile(): (name: FileName, text: string) => Promise<void> {
  const { files } = useDevices();
  const showToast = useToast();
  return async (name, text) => {
    const outcome = await files.save(name, text);
    if (outcome === 'DOWNLOADED') showToast({ message: `Sent “${name.stem}.${name.extension}” to your downloads.` });
  };
}
