import { StackActions, useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../components/ActionRow';
import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import type { RootRoutes } from '../../navigation/routes';
import { FailureRow } from './FailureRow';
import { useEntryHeader } from './useEntryHeader';
import { useLibraryOperation } from './useLibraryOperation';

export function BeatActionsSheet({
  beatId,
  isUnreadable = false,
}: RootRoutes['BeatActions']) {
  const { library, proAccess } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const isPro = useIsPro();
  const header = useEntryHeader(beatId);
  const { isBusy, failure, runOperation } = useLibraryOperation();
  const detail =
    library.getDraft()?.id === beatId
      ? 'Without your unsaved changes'
      : undefined;

  function replaceSheet(
    name: 'RenameBeat' | 'SendBeat' | 'Export' | 'DeleteBeat',
  ): void {
    navigation.dispatch(StackActions.replace(name, { beatId }));
  }

  function duplicateBeat(): void {
    void runOperation(
      () => library.duplicateBeat(beatId),
      () => {
        navigation.goBack();
        toast.show('Copy added at the top');
      },
    );
  }

  return (
    <BottomSheet>
      <SheetHeader label="Beat" {...header} />
      {isUnreadable ? (
        <FailureRow failure="unreadableBeat" />
      ) : (
        <>
          <ActionRow
            title="Rename"
            onPress={() => replaceSheet('RenameBeat')}
          />
          <ActionRow
            title="Duplicate"
            detail={detail}
            isBusy={isBusy}
            onPress={duplicateBeat}
          />
          {failure && <FailureRow label="Not copied" failure={failure} />}
          <ActionRow
            title="Send beat"
            detail={detail}
            onPress={() => replaceSheet('SendBeat')}
          />
          <ActionRow
            title="Export"
            aria-label={isPro ? undefined : 'Export, locked'}
            icon={isPro ? undefined : 'lock'}
            onPress={() =>
              proAccess.requirePro({ kind: 'export' }, () =>
                replaceSheet('Export'),
              )
            }
          />
        </>
      )}
      <ClosingRule />
      <ActionRow
        title="Delete"
        isDestructive
        onPress={() => replaceSheet('DeleteBeat')}
      />
    </BottomSheet>
  );
}
