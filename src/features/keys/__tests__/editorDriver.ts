export {
  openEditorTab,
  performAction,
  pressControl,
} from '../../../app/__tests__/renderApp';
