import "./preview.css";
import { registerRootComponent } from "expo";
import { use } from "react";
import { App } from "@/App";
import { allowHorizontalWheel } from "./browser/allowHorizontalWheel";
import { loadFonts } from "./loadFonts";
import { parseUrlSwitches } from "./parseUrlSwitches";
import { createPreviewServices } from "./services/createPreviewServices";

const startup = Promise.all([
  createPreviewServices(parseUrlSwitches(window.location.search)),
  loadFonts(),
]);

function Preview() {
  const [services] = use(startup);
  return <App services={services} />;
}

allowHorizontalWheel();
registerRootComponent(Preview);
