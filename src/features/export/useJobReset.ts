import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApplication } from '../../context/ApplicationContext';

/** Ends the export job with the sheet. */
export function useJobReset(): void {
  const { exporter } = useApplication();
  const navigation = useNavigation();

  // A render must not finish and open the share sheet while this sheet slides away.
  useEffect(
    () => navigation.addListener('beforeRemove', exporter.cancelExport),
    [exporter, navigation],
  );
  useEffect(() => exporter.resetJob, [exporter]);
}
