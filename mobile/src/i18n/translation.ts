type SingularKey<Key> = Key extends `${infer Base}_other` ? `${Base}_one` : Key extends string ? `${Key}_one` : never;

/** Every key of the Vietnamese `Source`, plus optional `key_one` forms, because only English inflects by `count`. */
export type Translation<Source> = {
    [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Key in keyof Source as SingularKey<Key>]?: string };
