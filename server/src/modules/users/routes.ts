import { z } from "zod";
import { assertNotSuspended } from "../../http/access.ts";
import { addRoute, type Api } from "../../http/add-route.ts";
import { getProfile } from "./profile.ts";
import {
  currentUserSchema,
  handleAvailabilitySchema,
  handleSchema,
  profileChangesSchema,
  profileSchema,
  profileSetupSchema,
  userReferenceSchema,
} from "./schemas.ts";
import { checkHandle, getCurrentUser, updateCurrentUser } from "./service.ts";

export function addUserRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/me",
    operationId: "getCurrentUser",
    summary: "The signed-in user",
    access: "authenticated",
    request: {},
    response: currentUserSchema,
    handle: ({ context, user }) => getCurrentUser(context, user.id),
  });

  addRoute(api, {
    method: "post",
    path: "/me/setup",
    operationId: "completeProfileSetup",
    summary: "Saves the first profile and records that the terms were accepted",
    access: "authenticated",
    request: { body: profileSetupSchema },
    response: currentUserSchema,
    handle({ context, user, body }) {
      assertNotSuspended(user);
      const termsAcceptedAt = user.termsAcceptedAt ?? context.clock.now();
      const changes = profileChangesSchema.parse(body);
      return updateCurrentUser(context, user.id, { ...changes, termsAcceptedAt });
    },
  });

  addRoute(api, {
    method: "patch",
    path: "/me",
    operationId: "updateCurrentUser",
    summary: "Changes the given profile fields",
    access: "active",
    request: { body: profileChangesSchema },
    response: currentUserSchema,
    handle: ({ context, user, body }) => updateCurrentUser(context, user.id, body),
  });

  addRoute(api, {
    method: "get",
    path: "/handles/:handle",
    operationId: "checkHandle",
    summary: "Whether the caller can take a handle, with a free one if not",
    access: "authenticated",
    request: { params: z.object({ handle: handleSchema }) },
    response: handleAvailabilitySchema,
    handle: ({ context, user, params }) => checkHandle(context, user.id, params.handle),
  });

  addRoute(api, {
    method: "get",
    path: "/users/:id",
    operationId: "getProfile",
    summary: "A keeper's profile, by id or by @handle",
    access: "authenticated",
    request: { params: z.object({ id: userReferenceSchema }) },
    response: profileSchema,
    handle: ({ context, viewer, params }) => getProfile(context, viewer, params.id),
  });
}
