import { useApplication } from '../../context/ApplicationContext';
import { unlinkVariation } from '../../core/arranger/variationLinks';
import type { Beat, Section } from '../../core/beat';
import { findFreeSectionId, putSection } from '../../core/edits/sectionEdits';

type SectionVariation = (section: Section, beat: Beat) => Section;

/** Returns a function that adds a copy of the selected section, changed by `vary`, and selects it. */
export function useAddSection(): (vary?: SectionVariation) => void {
  const { editor } = useApplication();
  return (vary = section => section) => {
    const id = findFreeSectionId(editor.getBeat());
    const source = unlinkVariation(editor.getSection());
    if (
      id &&
      editor.apply(beat => putSection(beat, { ...vary(source, beat), id }))
    ) {
      editor.selectSection(id);
    }
  };
}
