import { createContext, use } from "react";

import type { PlatformServices } from "./platform-services";

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformContext);
  if (!services) throw new Error("usePlatformServices requires a PlatformContext provider");
  return services;
}
