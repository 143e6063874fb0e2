import { useApplication } from '../../context/ApplicationContext';
import { NameSheet } from './NameSheet';
import { useEntryHeader } from './useEntryHeader';

export function RenameBeatSheet({ beatId }: { beatId: string }) {
  const { library } = useApplication();
  const { title: name, summary } = useEntryHeader(beatId);

  return (
    <NameSheet
      header={{ label: 'Rename', title: 'Name this beat', summary }}
      initialName={name}
      autoFocus
      failureLabel="Not renamed"
      reassurance="The beat is unchanged."
      action={{
        label: 'Rename',
        submitName: newName => library.renameBeat(beatId, newName),
      }}
    />
  );
}
