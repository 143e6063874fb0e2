import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ActionRow } from '../../components/ActionRow';
import { Checkbox } from '../../components/Checkbox';
import { ClosingRule, LabeledRow, RowGroup } from '../../components/LabeledRow';
import { type Option, OptionSelector } from '../../components/OptionSelector';
import { Page } from '../../components/Page';
import { ScrollArea } from '../../components/ScrollArea';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import type { CountInBars } from '../../settings/settings';
import { SPACING } from '../../theme';
import { BackupRows } from '../beatFiles/BackupRows';
import { PlanRows } from '../paywall/PlanRows';
import { APP_VERSION } from './appVersion';
import { LEGAL_DOCUMENT_IDS, LEGAL_DOCUMENTS } from './legalDocuments';
import { MetronomeVolumeSlider } from './MetronomeVolumeSlider';
import { WriteFailureRow } from './WriteFailureRow';

const COUNT_IN_OPTIONS: Option<CountInBars>[] = [
  { value: 0, label: 'Off' },
  { value: 1, label: '1 bar' },
  { value: 2, label: '2 bars' },
];

export function SettingsPage() {
  const { settings } = useApplication();
  const navigation = useNavigation();
  const haptics = useStore(settings.store, state => state.haptics);
  const countInBars = useStore(settings.store, state => state.countInBars);

  return (
    <Page>
      <ScrollArea contentContainerStyle={styles.content}>
        <RowGroup>
          <SheetHeader label="Tactus" title="Settings" />
          <LabeledRow height={SPACING.md} />
          <LabeledRow label="Haptics">
            <Checkbox
              aria-label="Haptics"
              label={haptics ? 'On' : 'Off'}
              isChecked={haptics}
              onChange={isChecked => settings.update({ haptics: isChecked })}
            />
          </LabeledRow>
          <LabeledRow label="Count-in">
            <OptionSelector
              label="Count-in"
              options={COUNT_IN_OPTIONS}
              value={countInBars}
              onChange={value => settings.update({ countInBars: value })}
            />
          </LabeledRow>
          <LabeledRow label="Metronome">
            <MetronomeVolumeSlider />
          </LabeledRow>
          <ActionRow
            label="Timing"
            title="Calibrate latency"
            icon="chevronRight"
            onPress={() => navigation.navigate('LatencyCalibration')}
          />
          <WriteFailureRow />
        </RowGroup>
        <BackupRows />
        <PlanRows />
        {LEGAL_DOCUMENT_IDS.map((document, index) => (
          <ActionRow
            key={document}
            label={index === 0 ? 'Legal' : undefined}
            title={LEGAL_DOCUMENTS[document].title}
            icon="chevronRight"
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
        <ClosingRule />
        <LabeledRow label={APP_VERSION} hasRule={false}>
          <Text variant="caption" color="textSecondary">
            No account. No tracking.
          </Text>
        </LabeledRow>
      </ScrollArea>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
});
