import { common } from "./common";
import { entry } from "./entry";
import { players } from "./players";
import { round } from "./round";
import { roundList } from "./roundList";
import { settings } from "./settings";
import { settlement } from "./settlement";
import { setup } from "./setup";
import { skat } from "./skat";
import { statistics } from "./statistics";
import { storage } from "./storage";
import { tableImage } from "./tableImage";
import { transfer } from "./transfer";

export const en = {
  common,
  skat,
  roundList,
  setup,
  round,
  entry,
  players,
  settings,
  transfer,
  storage,
  settlement,
  statistics,
  tableImage,
};
