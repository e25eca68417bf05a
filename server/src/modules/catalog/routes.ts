import { addRoute, type Api } from "../../http/add-route.ts";
import { catalog } from "./catalog.ts";
import { listAlleleConflicts } from "./genotype.ts";
import { catalogSchema } from "./schemas.ts";

export function addCatalogRoutes(api: Api): void {
  const alleleConflicts = catalog.loci.flatMap(listAlleleConflicts);

  addRoute(api, {
    method: "get",
    path: "/catalog",
    operationId: "getCatalog",
    summary: "Morphs, traits, combinations, loci and genotype risks",
    access: "authenticated",
    request: {},
    response: catalogSchema,
    handle: () => ({ ...catalog, alleleConflicts }),
  });
}
