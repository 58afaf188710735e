/** The keys of an English module, with any text. A missing or extra key is a type error. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
