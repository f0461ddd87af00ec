import { ENTRY_SCENES } from "./entryScenes";
import { PLAYER_SCENES } from "./playerScenes";
import { ROUND_MENU_SCENES } from "./roundMenuScenes";
import { ROUND_SCENES } from "./roundScenes";
import { SETTINGS_SCENES } from "./settingsScenes";
import { SHEET_SCENES } from "./sheetScenes";
import { START_SCENES } from "./startScenes";

export const SCENES = [
  ...START_SCENES,
  ...ROUND_SCENES,
  ...ENTRY_SCENES,
  ...SHEET_SCENES,
  ...ROUND_MENU_SCENES,
  ...PLAYER_SCENES,
  ...SETTINGS_SCENES,
];
