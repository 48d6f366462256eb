import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';

import { PROJECT_LIST_KEY } from '@/features/projects/queryKeys';
import type { ProjectProps } from '@/features/projects/withProject';
import { useStore } from '@/features/shell/services';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { useLengths } from '@/ui/length/useLengths';
import { ListRow } from '@/ui/ListRow';
import { LongList } from '@/ui/LongList';
import { useToast } from '@/ui/Toast';
import { useAttempt } from '@/ui/useAttempt';

import { hasCurrency, withPricesFrom, type PricesForm } from './pricesForm';

/** Fills the form from another project. Nothing is stored until the form is saved. */
export function CopyPrices({ project, form }: ProjectProps & { form: PricesForm }): ReactNode {
  const store = useStore();
  const attempt = useAttempt();
  const showToast = useToast();
  const { unit } = useLengths();
  const [isOpen, setOpen] = useState(false);
  const { data: projects = [] } = useQuery({ queryKey: PROJECT_LIST_KEY, queryFn: () => store.listProjects() });
  const others = projects.filter(({ id }) => id !== project.id);

  async function copyFrom(sourceId: string): Promise<void> {
    const source = await store.loadProject(sourceId);
    if (!source?.prices.length) throw new Error('That project has no prices.');
    const typed = form.getValues();
    form.reset(withPricesFrom(source, typed, unit), { keepDefaultValues: true });
    setOpen(false);
    const change = hasCurrency(typed, source.currency)
      ? ''
      : ` They are in ${source.currency}, so they replace all prices here.`;
    showToast({ message: `Copied the prices of “${source.name}”.${change} Save to keep them.` });
  }

  if (others.length === 0) return null;
  return (
    <>
      <Button icon={Copy} label="Copy from another project" onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog
          title="Copy prices"
          message="Its currency, stock lengths, kerfs and spacings come with them."
          onClose={() => setOpen(false)}
        >
          <LongList
            items={others}
            searchLabel="Find a project"
            renderItem={({ id, name }) => (
              <ListRow title={name} onPress={() => attempt('Nothing was copied.', () => copyFrom(id))} />
            )}
          />
        </Dialog>
      )}
    </>
  );
}
