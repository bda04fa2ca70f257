export type DiagramsTables = object;
