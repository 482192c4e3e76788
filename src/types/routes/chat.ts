export type ChatRoutes = {
  Conversations: undefined;
  Thread: { threadId: string };
};
