/** The shape of an English resource, with any text. A missing or extra key fails the type check. */
export type Translated<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : Translated<Resource[Key]>;
};
