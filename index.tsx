import { registerRootComponent } from "expo";
import { App } from "@/App";
import { retainSplashScreen } from "@/services/device/appearance";
import { deleteCacheFiles } from "@/services/device/cacheFiles";
import { deviceServices } from "@/services/device/deviceServices";

function Root() {
  return <App services={deviceServices} />;
}

retainSplashScreen();
deleteCacheFiles();
registerRootComponent(Root);
