import { StackActions, useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { ActionRow } from '../../components/ActionRow';
import { useApplication } from '../../context/ApplicationContext';

/** Leads from the editor's Export sheet to the one way of sharing that is free. */
export function SendBeatRow({ label }: { label: string }) {
  const navigation = useNavigation();
  const isRendering = useStore(
    useApplication().exporter.store,
    ({ job }) => job.state === 'rendering',
  );
  return (
    <ActionRow
      label={label}
      title="Send beat"
      detail="To open in Tactus"
      icon="chevronRight"
      disabled={isRendering}
      onPress={() => navigation.dispatch(StackActions.replace('SendBeat'))}
    />
  );
}
