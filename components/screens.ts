import { ToolScreen } from './calculator/ToolScreen';
import { rehearse } from './calculator/rehearse';
import { ProjectScreen } from './projects/ProjectScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';
import { ReferenceScreen } from './reference/ReferenceScreen';
import { SettingsScreen } from './settings/SettingsScreen';

// Behind functions, so that inline requires run only the screen that is opened.
export const SCREENS = {
  tool: () => ToolScreen,
  project: () => ProjectScreen,
  projects: () => ProjectsScreen,
  reference: () => ReferenceScreen,
  settings: () => SettingsScreen,
};

export const warmUp = () => rehearse();
