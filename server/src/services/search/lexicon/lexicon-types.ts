/** Comma-separated phrases, in which `(a|b)` is a choice and `[a|b]` is an optional choice. */
export type PhrasePatterns = string;

/** `relatedKinds` are the kinds under which a shop may sell the same part. Their listings follow the kind's own. */
export type KindDefinition = [label: string, names: PhrasePatterns, relatedKinds?: string[]];
export type KindDefinitions = Record<string, KindDefinition>;

/** A query has the symptom when it holds a phrase of every keyword group, in any order. Likeliest kind first. */
export type SymptomDefinition<KindId = string> = [label: string, keywordGroups: PhrasePatterns[], kinds: KindId[]];

/** `family` is the line whose name buyers and shops also use for this one, as "Wave" for "Wave RSX". */
export type ModelDefinition = [label: string, nicknames?: PhrasePatterns, family?: string];
