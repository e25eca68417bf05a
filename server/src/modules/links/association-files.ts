import { z } from "zod";
import type { Config } from "../../config.ts";

/** Every shared link starts with this, which keeps it apart from the API's own paths. */
export const LINK_PATH_PREFIX = "/open";

export const appleAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(
      z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ "/": z.string() })) }),
    ),
  }),
});

export const androidAssociationSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

/** Associates no app until APPLE_TEAM_ID is set. */
export function buildAppleAssociation(config: Config): z.output<typeof appleAssociationSchema> {
  if (!config.APPLE_TEAM_ID) return { applinks: { details: [] } };
  const appIDs = [`${config.APPLE_TEAM_ID}.${config.IOS_BUNDLE_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ "/": `${LINK_PATH_PREFIX}/*` }] }] } };
}

/** Associates no app until ANDROID_CERTIFICATE_FINGERPRINTS is set. */
export function buildAndroidAssociation(config: Config): z.output<typeof androidAssociationSchema> {
  if (config.ANDROID_CERTIFICATE_FINGERPRINTS.length === 0) return [];
  const target = {
    namespace: "android_app",
    package_name: config.ANDROID_PACKAGE,
    sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
  return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}
