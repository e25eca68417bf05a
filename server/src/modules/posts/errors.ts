export const POST_ERRORS = { tagged_gecko_not_owned: 422 } as const;
