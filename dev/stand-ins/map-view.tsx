import type { MapService } from "@/platform/map-view-types";

export const previewMap: MapService = { isAvailable: true };
