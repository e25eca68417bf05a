import { addRoute, type Api } from "../../http/add-route.ts";
import { timePageQuerySchema } from "../../http/pagination.ts";
import { idParamsSchema, noContentSchema } from "../../http/schemas.ts";
import { postDetailSchema } from "../comments/schemas.ts";
import { getPostDetail } from "../comments/threads.ts";
import { deletePost, updatePost } from "./change-post.ts";
import { createPost } from "./create-post.ts";
import { listGeckoPosts, listPostsById, listUserPosts } from "./lists.ts";
import {
  createdPostSchema,
  createPostSchema,
  postIdsQuerySchema,
  postPageSchema,
  postSchema,
  updatePostSchema,
} from "./schemas.ts";

export function addPostRoutes(api: Api): void {
  addRoute(api, {
    method: "post",
    path: "/posts",
    operationId: "createPost",
    summary: "Publishes a post or a story",
    access: "active",
    request: { body: createPostSchema },
    response: createdPostSchema,
    status: 201,
    handle: ({ context, user, viewer, body }) => createPost(context, { user, viewer }, body),
  });

  addRoute(api, {
    method: "get",
    path: "/posts",
    operationId: "listPostsById",
    summary: "The current state of those posts among `ids` that the caller can see",
    access: "authenticated",
    request: { query: postIdsQuerySchema },
    response: postPageSchema,
    handle: ({ context, viewer, query }) => listPostsById(context, viewer, query.ids),
  });

  addRoute(api, {
    method: "get",
    path: "/posts/:id",
    operationId: "getPost",
    summary: "A post with its first page of comments",
    access: "authenticated",
    request: { params: idParamsSchema },
    response: postDetailSchema,
    handle: ({ context, viewer, params }) => getPostDetail(context, viewer, params.id),
  });

  addRoute(api, {
    method: "patch",
    path: "/posts/:id",
    operationId: "updatePost",
    summary: "Edits the text or photo descriptions of the caller's post",
    access: "active",
    request: { params: idParamsSchema, body: updatePostSchema },
    response: postSchema,
    handle: ({ context, viewer, params, body }) => updatePost(context, viewer, params.id, body),
  });

  addRoute(api, {
    method: "delete",
    path: "/posts/:id",
    operationId: "deletePost",
    summary: "Deletes the caller's post or story",
    access: "active",
    request: { params: idParamsSchema },
    response: noContentSchema,
    handle: ({ context, viewer, params }) => deletePost(context, viewer, params.id),
  });

  addRoute(api, {
    method: "get",
    path: "/users/:id/posts",
    operationId: "listUserPosts",
    summary: "A keeper's posts, newest first",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: postPageSchema,
    handle: ({ context, viewer, params, query }) =>
      listUserPosts(context, viewer, params.id, query),
  });

  addRoute(api, {
    method: "get",
    path: "/geckos/:id/posts",
    operationId: "listGeckoPosts",
    summary: "The posts that tag a gecko, newest first",
    access: "authenticated",
    request: { params: idParamsSchema, query: timePageQuerySchema },
    response: postPageSchema,
    handle: ({ context, viewer, params, query }) =>
      listGeckoPosts(context, viewer, params.id, query),
  });
}
