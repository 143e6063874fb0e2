import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LabeledRow } from '../../components/LabeledRow';
import { RowText } from '../../components/RowText';
import { useApplication } from '../../context/ApplicationContext';
import type { Beat } from '../../core/beat';
import { PAGE_MARGIN, useWindowLayout } from '../../theme';
import { ExportButton } from './ExportButton';
import { ExportOptionRows } from './ExportOptionRows';
import { ExportStatus } from './ExportStatus';
import { describeFiles } from './exportText';
import { useJobReset } from './useJobReset';

const COMPACT_BUTTON_WIDTH = 160;

/** On a phone in landscape a footer would be out of view, so the button joins the options. */
export function ExportRows({ beat }: { beat: Beat }) {
  const { exporter } = useApplication();
  const options = useStore(exporter.store, state => state.options);
  const { isCompact } = useWindowLayout();
  useJobReset();
  return (
    <>
      <View style={styles.optionsAndButton}>
        <View style={styles.options}>
          <ExportOptionRows />
        </View>
        {isCompact && (
          <View style={styles.button}>
            <ExportButton beat={beat} />
          </View>
        )}
      </View>
      <LabeledRow label={options.format === 'stems' ? 'Files' : 'File'}>
        <RowText detailVariant="smallLabel" {...describeFiles(beat, options)} />
      </LabeledRow>
      <ExportStatus beat={beat} />
    </>
  );
}

const styles = StyleSheet.create({
  optionsAndButton: { flexDirection: 'row', alignItems: 'center' },
  options: { flex: 1 },
  button: { width: COMPACT_BUTTON_WIDTH, marginRight: PAGE_MARGIN },
});
