import { StackActions, useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { ActionRow } from '../../components/ActionRow';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import { useWindowLayout } from '../../theme';

/** Leads from the editor's Export sheet to the one way of sharing that is free. */
export function SendBeatRow() {
  const navigation = useNavigation();
  const { isCompact } = useWindowLayout();
  const isPro = useIsPro();
  const isRendering = useStore(
    useApplication().exporter.store,
    ({ job }) => job.state === 'rendering',
  );
  return (
    <ActionRow
      label={isPro ? 'Editable' : 'Free'}
      title="Send beat"
      detail={isCompact ? undefined : 'To open in Tactus'}
      icon="chevronRight"
      disabled={isRendering}
      onPress={() => navigation.dispatch(StackActions.replace('SendBeat'))}
    />
  );
}
